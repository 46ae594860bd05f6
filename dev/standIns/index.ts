import { createClipboardStandIn } from './clipboard';
import { createConnectivityStandIn } from './connectivity';
import { createHapticsStandIn } from './haptics';
import { createLocationStandIn } from './location';
import { createSharingStandIn } from './sharing';
import { createStorageStandIn } from './storage';

/** Returns a steerable stand-in for each device service. The browser preview and the tests use them. */
export function createStandIns() {
  return {
    clipboard: createClipboardStandIn(),
    connectivity: createConnectivityStandIn(),
    haptics: createHapticsStandIn(),
    location: createLocationStandIn(),
    sharing: createSharingStandIn(),
    storage: createStorageStandIn(),
  };
}

export type StandIns = ReturnType<typeof createStandIns>;
