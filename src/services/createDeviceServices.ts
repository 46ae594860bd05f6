import { createHttpClient } from '../api/httpClient';
import { deviceClipboard } from './clipboard';
import { createDeviceConnectivity } from './connectivity';
import { deviceHaptics } from './haptics';
import { deviceLocation } from './location';
import type { Services } from './Services';
import { deviceSharing } from './sharing';
import { deviceStorage } from './storage';

export function createDeviceServices({ apiUrl }: { apiUrl: string }): Services {
  return {
    clipboard: deviceClipboard,
    connectivity: createDeviceConnectivity(),
    haptics: deviceHaptics,
    httpClient: createHttpClient(apiUrl),
    location: deviceLocation,
    sharing: deviceSharing,
    storage: deviceStorage,
  };
}
