import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  reverseGeocodeAsync,
} from 'expo-location';
import { Linking } from 'react-native';

import { deviceLocation } from '../../src/services/location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  reverseGeocodeAsync: jest.fn(),
}));

const POSITION = { latitude: 14.9, longitude: -23.5 };

beforeEach(() => jest.clearAllMocks());

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'undetermined'],
  ['denied', true, 'denied'],
  ['denied', false, 'blocked'],
])('status %s with canAskAgain %s is the permission %s', async (status, canAskAgain, expected) => {
  requestForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain });
  expect(await deviceLocation.requestPermission()).toBe(expected);
});

test('getPermission does not prompt', async () => {
  getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined', canAskAgain: true });
  expect(await deviceLocation.getPermission()).toBe('undetermined');
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('getPosition uses a recent position without a new request', async () => {
  getLastKnownPositionAsync.mockResolvedValue({ coords: { ...POSITION, altitude: 12 } });
  expect(await deviceLocation.getPosition()).toEqual(POSITION);
  expect(getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('getPosition requests coarse accuracy without the Android settings dialog', async () => {
  getLastKnownPositionAsync.mockResolvedValue(null);
  getCurrentPositionAsync.mockResolvedValue({ coords: POSITION });
  expect(await deviceLocation.getPosition()).toEqual(POSITION);
  expect(getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Accuracy.Low,
    mayShowUserSettingsDialog: false,
  });
});

test.each([
  [[{ city: 'Lisbon', region: 'Lisboa', country: 'Portugal' }], 'Lisbon, Portugal'],
  [[{ city: null, subregion: null, region: 'Maine', country: 'United States' }], 'Maine, United States'],
  [[{ city: 'Luxembourg', country: 'Luxembourg' }], 'Luxembourg'],
  [[{ city: null, country: null }], null],
  [[], null],
])('the addresses %j have the place name %p', async (addresses, expected) => {
  reverseGeocodeAsync.mockResolvedValue(addresses);
  expect(await deviceLocation.getPlaceName(POSITION)).toBe(expected);
});

test('openSettings opens the app’s page in the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await deviceLocation.openSettings();
  expect(openSettings).toHaveBeenCalledTimes(1);
});
