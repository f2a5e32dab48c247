import { render, waitFor } from '@testing-library/react-native';

import { FatalErrorBoundary } from './FatalErrorBoundary';

const PERSONAL_VALUES = [
  '김하린',
  'parent@example.com',
  'eyJhbGciOiJIUzI1NiJ9.payload.signature',
  'data:image/jpeg;base64,/9j/4AAQSkZJRg',
];
const PERSONAL_TEXT = PERSONAL_VALUES.join('\n');

const reactNativeHandler = jest.fn();
const enablePromiseRejectionTracker = jest.fn();
global.HermesInternal = { enablePromiseRejectionTracker };
const nativeCrashlytics = {
  isCrashlyticsCollectionEnabled: true,
  isErrorGenerationOnJSCrashEnabled: true,
  isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
  logPromise: jest.fn(),
  setAttribute: jest.fn(),
  recordErrorPromise: jest.fn(),
};

/** Loads React Native Firebase's real JavaScript on stand-ins for its native modules. */
function loadCrashReporter({ isConfigured = true, isEnabled = true } = {}) {
  const apps = [{ appConfig: { name: '[DEFAULT]' }, options: {} }];
  const nativeModules = {
    NativeRNFBTurboApp: { NATIVE_FIREBASE_APPS: isConfigured ? apps : [] },
    NativeRNFBTurboCrashlytics: {
      ...nativeCrashlytics,
      isCrashlyticsCollectionEnabled: isEnabled,
    },
  };
  jest.resetModules();
  const { TurboModuleRegistry } = require('react-native');
  const getModule = TurboModuleRegistry.get;
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation(name => nativeModules[name] ?? getModule(name));
  return require('./crashReporter').createCrashReporter();
}

function buildPersonalError() {
  return Object.assign(new TypeError(PERSONAL_TEXT, { cause: PERSONAL_TEXT }), {
    config: { data: PERSONAL_TEXT },
  });
}

/** Returns the personal values in anything that reached Crashlytics or React Native's handler. */
async function findLeakedValues() {
  await waitFor(() =>
    expect(nativeCrashlytics.recordErrorPromise).toHaveBeenCalled(),
  );
  const output = require('node:util').inspect(
    [reactNativeHandler, ...Object.values(nativeCrashlytics)].map(
      value => value.mock?.calls,
    ),
    { depth: null, showHidden: true },
  );
  return PERSONAL_VALUES.filter(value => output.includes(value));
}

beforeEach(() => {
  jest.clearAllMocks();
  ErrorUtils.setGlobalHandler(reactNativeHandler);
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(console, 'error').mockImplementation();
});

describe.each([
  ['an error', buildPersonalError],
  ['a string', () => PERSONAL_TEXT],
  ['an object', () => ({ message: PERSONAL_TEXT })],
])('no name, e-mail, token or image in %s reaches a report', (_, build) => {
  test('through recordError', async () => {
    loadCrashReporter().recordError(build());

    expect(await findLeakedValues()).toEqual([]);
  });

  test('through an unhandled promise rejection', async () => {
    loadCrashReporter();
    const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;

    onUnhandled(0, build());

    expect(await findLeakedValues()).toEqual([]);
  });

  test('through the global error handler', async () => {
    loadCrashReporter();

    await ErrorUtils.getGlobalHandler()(build(), true);

    expect(await findLeakedValues()).toEqual([]);
  });
});

test('the global handler of Crashlytics alone would upload the message', async () => {
  const setGlobalHandler = jest.spyOn(ErrorUtils, 'setGlobalHandler');
  loadCrashReporter();
  const [crashlyticsHandler] = setGlobalHandler.mock.calls.at(-2);

  await crashlyticsHandler(buildPersonalError(), true);

  expect(await findLeakedValues()).toEqual(PERSONAL_VALUES);
});

test('a report has the type and the stack frames', async () => {
  loadCrashReporter().recordError(buildPersonalError());

  await waitFor(() =>
    expect(nativeCrashlytics.recordErrorPromise).toHaveBeenCalledWith(
      expect.objectContaining({
        message: 'TypeError',
        frames: expect.arrayContaining([
          expect.objectContaining({ fn: 'buildPersonalError' }),
        ]),
      }),
    ),
  );
});

test('a fatal error still reaches React Native as fatal', async () => {
  loadCrashReporter();

  await ErrorUtils.getGlobalHandler()(buildPersonalError(), true);

  expect(reactNativeHandler).toHaveBeenCalledWith(expect.any(Error), true);
});

test('FatalErrorBoundary sends a render error to the global handler', () => {
  const error = buildPersonalError();
  function FailingComponent() {
    throw error;
  }

  render(
    <FatalErrorBoundary>
      <FailingComponent />
    </FatalErrorBoundary>,
  );

  expect(reactNativeHandler).toHaveBeenCalledWith(error, true);
});

test('logs to the console without a Firebase configuration', () => {
  loadCrashReporter({ isConfigured: false }).recordError(new TypeError());

  expect(console.warn).toHaveBeenCalledWith(new Error('TypeError'));
});

test('a debug build keeps the message for LogBox', async () => {
  loadCrashReporter({ isEnabled: false });
  const error = buildPersonalError();

  await ErrorUtils.getGlobalHandler()(error, true);

  expect(reactNativeHandler).toHaveBeenCalledWith(error, true);
});
