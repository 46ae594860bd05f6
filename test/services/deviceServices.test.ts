import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { setStringAsync } from 'expo-clipboard';
import { impactAsync, notificationAsync } from 'expo-haptics';
import { Share } from 'react-native';

import { createHttpClient } from '../../src/api/httpClient';
import { deviceClipboard } from '../../src/services/clipboard';
import { createDeviceConnectivity } from '../../src/services/connectivity';
import { deviceHaptics } from '../../src/services/haptics';
import { deviceSharing } from '../../src/services/sharing';
import { deviceStorage, MAX_KEYS_PER_READ } from '../../src/services/storage';
import { createDevice, loadStores } from '../support/device';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(() => Promise.resolve()),
  notificationAsync: jest.fn(() => Promise.reject(new Error('No vibration motor.'))),
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s gives isOnline %s, whatever the reachability', (isConnected, expected) => {
  const connectivity = createDeviceConnectivity();
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  listener({ isConnected, isInternetReachable: false });
  expect(connectivity.isOnline()).toBe(expected);
});

test('the reachability probe is turned off before subscribing', () => {
  createDeviceConnectivity();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0],
  );
});

test('copyText sets the clipboard', async () => {
  await deviceClipboard.copyText('Bon dia');
  expect(setStringAsync).toHaveBeenCalledWith('Bon dia');
});

test('shareText opens the share sheet with the text as its message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await deviceSharing.shareText('Bon dia');
  expect(share).toHaveBeenCalledWith({ message: 'Bon dia' });
});

test.each([
  ['selection', impactAsync, 'light'],
  ['action', impactAsync, 'medium'],
  ['success', notificationAsync, 'success'],
  ['error', notificationAsync, 'error'],
])('the %s haptic plays its native effect', (effect, nativeFunction, nativeEffect) => {
  deviceHaptics.play(effect);
  expect(nativeFunction).toHaveBeenCalledWith(nativeEffect);
});

test('the stores reload from AsyncStorage', async () => {
  const device = { ...createDevice(), storage: deviceStorage };
  const stores = await loadStores(device);
  stores.dialect.chooseDialect('fogo');
  await stores.persistence.flush();
  expect((await loadStores(device)).dialect.getState().current).toBe('fogo');
});

test('a read of many keys returns every row, in batches of bounded size', async () => {
  const entries = Array.from({ length: 2 * MAX_KEYS_PER_READ + 1 }, (_, index) => [
    `key${index}`,
    `${index}`,
  ]);
  await deviceStorage.multiSet(entries);
  AsyncStorage.multiGet.mockClear();

  expect(await deviceStorage.multiGet(entries.map(([key]) => key))).toEqual(entries);
  expect(AsyncStorage.multiGet.mock.calls.map(([keys]) => keys.length)).toEqual([
    MAX_KEYS_PER_READ,
    MAX_KEYS_PER_READ,
    1,
  ]);
});

test.each(['https://api.test/v1', 'https://api.test/v1/'])(
  'a path is appended to the API URL %s',
  (apiUrl) => {
    expect(createHttpClient(apiUrl).getUri({ url: '/translate' })).toBe('https://api.test/v1/translate');
  },
);
