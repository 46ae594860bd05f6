import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  type LocationPermissionResponse,
  PermissionStatus,
  requestForegroundPermissionsAsync,
  reverseGeocodeAsync,
} from 'expo-location';
import { Linking } from 'react-native';

import type { Coordinates } from '../dialect/islands';

/** `blocked` means that the system no longer shows its prompt, so only its settings can grant access. */
export type LocationPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface Location {
  /** Never prompts. */
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /** Resolves to a coarse position. It may never settle. */
  getPosition: () => Promise<Coordinates>;
  /** Resolves to a name such as "Lisbon, Portugal", or null. Offline, it may never settle. */
  getPlaceName: (position: Coordinates) => Promise<string | null>;
  openSettings: () => Promise<void>;
}

/** Shorter than any crossing between two dialect areas. */
const MAX_POSITION_AGE_MS = 10 * 60 * 1000;

function parsePermission({ status, canAskAgain }: LocationPermissionResponse): LocationPermission {
  if (status === PermissionStatus.GRANTED) return 'granted';
  if (status === PermissionStatus.UNDETERMINED) return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}

export const deviceLocation: Location = {
  getPermission: async () => parsePermission(await getForegroundPermissionsAsync()),
  requestPermission: async () => parsePermission(await requestForegroundPermissionsAsync()),
  getPosition: async () => {
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      // By default Android opens a settings dialog, which must not appear unprompted at launch.
      (await getCurrentPositionAsync({ accuracy: Accuracy.Low, mayShowUserSettingsDialog: false }));
    return { latitude: coords.latitude, longitude: coords.longitude };
  },
  getPlaceName: async (position) => {
    const [address] = await reverseGeocodeAsync(position);
    const locality = address?.city || address?.subregion || address?.region;
    return [...new Set([locality, address?.country])].filter(Boolean).join(', ') || null;
  },
  openSettings: () => Linking.openSettings(),
};
