import type { CameraService } from './camera';
import type { ConnectivityService } from './connectivity';
import type { CrashReporter } from './crashReporter';
import type { DatePickerComponent } from './datePicker';
import type { DisplayService } from './display';
import type { FeedbackService } from './feedback';
import type { FileSharingService } from './fileSharing';
import type { KeyValueStorage } from './keyValueStorage';
import type { PushGateway } from './pushGateway';
import type { SystemService } from './system';
import type { TokenStorage } from './tokenStorage';

/** Every capability that an entry point hands to the app. */
export interface DeviceServices {
  camera: CameraService;
  connectivity: ConnectivityService;
  crashReporter: CrashReporter;
  DatePicker: DatePickerComponent;
  display: DisplayService;
  feedback: FeedbackService;
  fileSharing: FileSharingService;
  pushGateway: PushGateway;
  storage: KeyValueStorage;
  system: SystemService;
  tokenStorage: TokenStorage;
}
