import { getRetryAfterMs } from '../api/apiError';
import { subscribeToAppState } from '../services/appState';
import type { Connectivity } from '../services/connectivity';

const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 15 * 60_000;
/** The random part of a delay, so that phones do not all retry at once after an outage. */
const JITTER_RATIO = 0.25;

/** Resolves to whether it is finished. A job that is not, or that rejects, runs again after the backoff. */
export type Job = () => Promise<boolean>;

export interface RetryLoop {
  /** Runs the jobs now, or right after the pass in progress. */
  trigger: () => void;
  stop: () => void;
}

/**
 * Runs the jobs that `listJobs` returns, one at a time and only while online: at once, when the network
 * returns, when the app comes to the foreground, and with exponential backoff while any is unfinished.
 */
export function startRetryLoop(connectivity: Connectivity, listJobs: () => Job[]): RetryLoop {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let backoffMs = INITIAL_DELAY_MS;
  let isRunning = false;
  let isTriggered = false;
  let isStopped = false;
  const canRun = () => !isStopped && connectivity.isOnline();

  /** Resolves to the delay before the next pass, or to null if none is needed. */
  async function runPass(): Promise<number | null> {
    let delayMs: number | null = null;
    for (const runJob of listJobs()) {
      if (!canRun()) return null;
      try {
        if (!(await runJob())) delayMs = backoffMs;
      } catch (error) {
        delayMs = backoffMs;
        const retryAfterMs = getRetryAfterMs(error);
        // A throttle would reject the remaining jobs too. Any other failure must not block them.
        if (retryAfterMs > 0) return Math.max(delayMs, retryAfterMs);
      }
    }
    return delayMs;
  }

  async function runPasses(): Promise<void> {
    clearTimeout(timer);
    isRunning = true;
    let delayMs: number | null;
    do {
      isTriggered = false;
      delayMs = await runPass();
    } while (isTriggered);
    isRunning = false;

    backoffMs = delayMs === null ? INITIAL_DELAY_MS : Math.min(2 * backoffMs, MAX_DELAY_MS);
    if (delayMs !== null && canRun())
      timer = setTimeout(trigger, delayMs * (1 + JITTER_RATIO * Math.random()));
  }

  function trigger(): void {
    if (isRunning) isTriggered = true;
    else void runPasses();
  }

  const unsubscribers = [connectivity.subscribe(trigger), subscribeToAppState('active', trigger)];
  trigger();

  return {
    trigger,
    stop: () => {
      isStopped = true;
      clearTimeout(timer);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
  };
}
