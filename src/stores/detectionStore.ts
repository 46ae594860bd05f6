import { createStore } from 'zustand';

import { DEFAULT_DIALECT } from '../dialect/dialects';
import { findPlace } from '../dialect/findPlace';
import type { LocationPermission } from '../services/location';
import type { Services } from '../services/Services';
import type { DialectStore } from './dialectStore';
import type { ReadonlyStore } from './readonlyStore';

export const LOCATION_TIMEOUT_MS = 15_000;

type DetectionStatus = 'idle' | 'locating' | 'failed' | Exclude<LocationPermission, 'granted'>;

/** Sets the dialect from the phone's position. Its actions resolve once the permission is known. */
export interface DetectionStore extends ReadonlyStore<{ status: DetectionStatus }> {
  /** Detects the island if auto is on and the permission is granted. Never prompts. */
  detectIsland: () => Promise<void>;
  /** Turns auto on, prompts for the permission if needed, and detects the island. */
  enableAuto: () => Promise<void>;
  disableAuto: () => void;
}

function applyTimeout<Result>(promise: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Location request timed out after ${LOCATION_TIMEOUT_MS} ms.`)),
      LOCATION_TIMEOUT_MS,
    );
    promise.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}

export function createDetectionStore({ location }: Services, dialect: DialectStore): DetectionStore {
  const store = createStore<{ status: DetectionStatus }>(() => ({ status: 'idle' }));
  const setStatus = (status: DetectionStatus) => store.setState({ status });
  let controller: AbortController | undefined;

  async function updatePlace(signal: AbortSignal): Promise<void> {
    const position = await applyTimeout(location.getPosition());
    if (signal.aborted) return;
    const place = findPlace(position);
    dialect.update({
      current: place?.island.dialect ?? DEFAULT_DIALECT,
      source: 'gps',
      island: place?.island.name ?? null,
      placeLabel: place?.label ?? null,
      detectedAt: new Date().toISOString(),
    });
    setStatus('idle');
    if (place) return;
    const placeLabel = await applyTimeout(location.getPlaceName(position)).catch(() => null);
    if (!signal.aborted) dialect.update({ placeLabel });
  }

  function reportMissingPermission(permission: Exclude<LocationPermission, 'granted'>): void {
    setStatus(permission);
    // An expired "Allow once" reads as undetermined. That is no denial, so the detected dialect stays.
    if (permission === 'undetermined' || dialect.getState().source !== 'gps') return;
    dialect.update({
      current: DEFAULT_DIALECT,
      source: 'default',
      island: null,
      placeLabel: null,
      detectedAt: null,
    });
  }

  async function startDetection(resolvePermission: () => Promise<LocationPermission>): Promise<void> {
    controller?.abort();
    controller = new AbortController();
    const { signal } = controller;
    const reportFailure = () => {
      if (!signal.aborted) setStatus('failed');
    };
    const permission = await resolvePermission().catch(reportFailure);
    if (!permission || signal.aborted) return;
    if (permission !== 'granted') return reportMissingPermission(permission);
    setStatus('locating');
    updatePlace(signal).catch(reportFailure);
  }

  // A manual choice turns auto off, so a position that arrives later cannot override it.
  dialect.subscribe(({ auto }) => {
    if (auto) return;
    controller?.abort();
    setStatus('idle');
  });

  return {
    ...store,
    detectIsland: async () => {
      if (dialect.getState().auto) await startDetection(location.getPermission);
    },
    enableAuto: () => {
      dialect.update({ auto: true });
      // Clears a missing permission, so that the return from the prompt starts no second detection.
      setStatus('idle');
      return startDetection(location.requestPermission);
    },
    disableAuto: () => {
      const { source } = dialect.getState();
      dialect.update({ auto: false, source: source === 'gps' ? 'manual' : source });
    },
  };
}

export function isPermissionMissing(status: DetectionStatus): boolean {
  return status === 'undetermined' || status === 'denied' || status === 'blocked';
}
