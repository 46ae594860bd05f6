import type { Coordinates } from '../../src/dialect/islands';
import type { Location, LocationPermission } from '../../src/services/location';

interface LocationStandIn extends Location {
  permission: LocationPermission;
  /** The permission after the system's prompt. */
  promptAnswer: LocationPermission;
  position: Coordinates;
  placeName: string | null;
  promptCount: number;
  settingsOpenCount: number;
}

/** A phone in Mindelo that has not been asked for permission. Assign to its fields to steer it. */
export function createLocationStandIn(): LocationStandIn {
  const standIn: LocationStandIn = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    position: { latitude: 16.886, longitude: -24.988 },
    placeName: null,
    promptCount: 0,
    settingsOpenCount: 0,
    getPermission: () => Promise.resolve(standIn.permission),
    requestPermission: () => {
      if (standIn.permission === 'undetermined' || standIn.permission === 'denied') {
        standIn.promptCount += 1;
        standIn.permission = standIn.promptAnswer;
      }
      return Promise.resolve(standIn.permission);
    },
    getPosition: () => Promise.resolve(standIn.position),
    getPlaceName: () => Promise.resolve(standIn.placeName),
    openSettings: () => {
      standIn.settingsOpenCount += 1;
      return Promise.resolve();
    },
  };
  return standIn;
}
