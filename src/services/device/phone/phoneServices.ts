import type { DeviceServices } from '../deviceServices';
import { camera } from './camera/camera';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crashReporter';
import { DatePicker } from './DatePicker';
import { display } from './display';
import { createFeedback } from './feedback';
import { fileSharing } from './fileSharing';
import { createPushGateway } from './pushGateway';
import { storage } from './storage';
import { system } from './system';
import { deleteTemporaryFiles } from './temporaryFiles';
import { createTokenStorage } from './tokenStorage';

/** Call once, while index.js loads: it installs the error and notification handlers. */
export function createPhoneServices(apiUrl: string): DeviceServices {
  const crashReporter = createCrashReporter();
  deleteTemporaryFiles().catch(crashReporter.recordError);
  return {
    camera,
    connectivity: createConnectivity(apiUrl),
    crashReporter,
    DatePicker,
    display,
    feedback: createFeedback(crashReporter),
    fileSharing,
    pushGateway: createPushGateway(crashReporter),
    storage,
    system,
    tokenStorage: createTokenStorage(crashReporter),
  };
}
