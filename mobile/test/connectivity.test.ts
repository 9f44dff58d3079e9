import { onlineManager } from '@tanstack/react-query';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { watchConnectivity } from '@/services/connectivity';
import { mockAppState } from './support/appState';

// Runs NetInfo's own probe logic over the preset's mock of its native module.
jest.unmock('@react-native-community/netinfo');
jest.useFakeTimers();

const DISCONNECTED = { type: 'none', isConnected: false };
const WIFI = { type: 'wifi', isConnected: true };
const PROBE_RETRY_MS = 5000;

const emitAppState = mockAppState();
const setNativeState = (state) => NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(state);
const respondWith = (body) => fetch.mockResolvedValue({ text: async () => body });
const advanceTime = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

async function emitNativeState(state) {
  setNativeState(state);
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  await advanceTime();
}

beforeEach(async () => {
  global.fetch = jest.fn(() => new Promise(() => undefined));
  setNativeState(DISCONNECTED);
  onlineManager.setOnline(true);
  watchConnectivity('https://tertius.test');
  await advanceTime();
});

test('the app goes online when its server answers the probe', async () => {
  respondWith('{"status":"ok"}');
  await emitNativeState(WIFI);
  expect(fetch).toHaveBeenCalledWith('https://tertius.test/health', expect.anything());
  expect(onlineManager.isOnline()).toBe(true);
});

test.each([
  ['unknown', WIFI],
  ['true', { ...WIFI, isInternetReachable: true }],
])('the app stays offline during a probe when system reachability is %s', async (_name, state) => {
  await emitNativeState(state);
  expect(onlineManager.isOnline()).toBe(false);
});

test('the app stays offline until a captive portal lets the probe through', async () => {
  respondWith('<html>Accept the terms</html>');
  await emitNativeState(WIFI);
  expect(onlineManager.isOnline()).toBe(false);

  respondWith('{"status":"ok"}');
  await advanceTime(PROBE_RETRY_MS);
  expect(onlineManager.isOnline()).toBe(true);
});

test('a connection gained in the background is detected on returning to the app', async () => {
  respondWith('{"status":"ok"}');
  setNativeState(WIFI);
  emitAppState('active');
  await advanceTime();
  expect(onlineManager.isOnline()).toBe(true);
});
