import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
} from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '../crashReporter';
import { redactError } from './redactError';

/** The part of React Native's `flow/HermesInternalType.js` that its TypeScript types omit. */
declare const HermesInternal: {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
};

const CONSOLE_REPORTER: CrashReporter = {
  recordError: error => console.warn(redactError(error)),
};

/** Reports to Crashlytics in a release build that has a Firebase configuration file. */
export function createCrashReporter(): CrashReporter {
  const crashlytics = getApps().length > 0 ? getCrashlytics() : null;
  if (!crashlytics?.isCrashlyticsCollectionEnabled) {
    return CONSOLE_REPORTER;
  }

  // getCrashlytics installed a global handler that uploads the message. That handler
  // then calls React Native's, which copies the message into a native exception.
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    crashlyticsHandler(redactError(error), isFatal),
  );

  const reporter: CrashReporter = {
    recordError: error => recordError(crashlytics, redactError(error)),
  };

  // React Native enables this tracker only in debug builds. Crashlytics's own tracker
  // watches the `promise` package, which Hermes does not use.
  HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => reporter.recordError(reason),
  });

  return reporter;
}
