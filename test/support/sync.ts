import { startSync } from '../../src/sync/startSync';
import { type Device, loadStores } from './device';

let stopSync: (() => void) | undefined;
afterEach(() => stopSync?.());

/** Launches the app's background work without a screen, ending the previous launch. Timers are fake. */
export async function launchSync(device: Device) {
  stopSync?.();
  jest.useFakeTimers();
  const stores = await loadStores(device);
  stopSync = startSync(device, stores);
  await advanceTime();
  return stores;
}

/** Runs pending promises, and the timers that are due within `durationMs`. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await new Promise(setImmediate);
  await jest.advanceTimersByTimeAsync(durationMs);
  await new Promise(setImmediate);
}
