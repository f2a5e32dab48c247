import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

// The library's JavaScript runs unmocked, on a stand-in for its native module.
const getCurrentState = jest.fn();
NativeModules.RNCNetInfo = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  configure: jest.fn(),
  getCurrentState,
};
const { createConnectivity } = require('./connectivity');

const WIFI = { type: 'wifi', isConnected: true };
const AIRPLANE_MODE = { type: 'none', isConnected: false };

let unsubscribe;

async function subscribe(nativeState) {
  getCurrentState.mockResolvedValue(nativeState);
  const reports = [];
  unsubscribe = createConnectivity('https://api.example.com').subscribe(
    isOnline => reports.push(isOnline),
  );
  await jest.advanceTimersByTimeAsync(0);
  return reports;
}

async function emitNativeState(nativeState) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', nativeState);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  global.fetch = jest.fn().mockResolvedValue({ ok: true });
});

afterEach(() => unsubscribe());

test('checks reachability only against /health', async () => {
  await subscribe(WIFI);

  const urls = new Set(fetch.mock.calls.map(([url]) => url));
  expect([...urls]).toEqual(['https://api.example.com/health']);
});

test('reports online while the first check is pending', async () => {
  fetch.mockReturnValue(new Promise(() => undefined));

  expect(await subscribe(WIFI)).toEqual([true]);
});

test('reports online while the network type is unknown', async () => {
  const reports = await subscribe({ type: 'unknown', isConnected: null });

  expect(reports).toEqual([true]);
});

test('reports offline in airplane mode', async () => {
  expect(await subscribe(AIRPLANE_MODE)).toEqual([false]);
});

test('reports offline until an unreachable server answers again', async () => {
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  const reports = await subscribe(WIFI);

  fetch.mockResolvedValue({ ok: true });
  await jest.advanceTimersByTimeAsync(5000);

  expect(reports).toEqual([true, false, true]);
});

test('reports online while a proxy answers 502 for the server', async () => {
  fetch.mockResolvedValue({ ok: false, status: 502 });

  expect(await subscribe(WIFI)).toEqual([true]);
});

test('reads the network state again on foreground', async () => {
  const reports = await subscribe(WIFI);
  getCurrentState.mockResolvedValue(AIRPLANE_MODE);

  const [, handleAppState] = AppState.addEventListener.mock.lastCall;
  handleAppState('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(reports).toEqual([true, false]);
});

test('reports nothing after unsubscribing', async () => {
  const reports = await subscribe(WIFI);

  unsubscribe();
  await emitNativeState(AIRPLANE_MODE);

  expect(reports).toEqual([true]);
});
