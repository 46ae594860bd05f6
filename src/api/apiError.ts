import { isAxiosError } from 'axios';

import type { components } from './generated/schema';

type ErrorBody = Partial<components['schemas']['ErrorResponse']> | undefined;

/** Request timeout and throttling pass with time, and an expired token is replaced. */
const TRANSIENT_CLIENT_STATUSES = [401, 408, 429];

function getResponse(error: unknown) {
  return isAxiosError<ErrorBody>(error) ? error.response : undefined;
}

export function getErrorStatus(error: unknown): number | undefined {
  return getResponse(error)?.status;
}

export function getErrorCode(error: unknown): string | undefined {
  return getResponse(error)?.data?.errors?.[0]?.code;
}

/** Whether the API rejected the request for good. A 4xx without an error code is a proxy's, and may pass. */
export function isRefusal(error: unknown): boolean {
  const status = getErrorStatus(error) ?? 0;
  const isFinalStatus = status >= 400 && status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(status);
  return isFinalStatus && getErrorCode(error) !== undefined;
}

/** Whether the request would be accepted without its audio. */
export function isAudioRefusal(error: unknown): boolean {
  const response = getResponse(error);
  return response?.status === 413 || response?.data?.errors?.[0]?.attr === 'audio';
}

/** Returns the response's Retry-After in milliseconds, or 0 without one. */
export function getRetryAfterMs(error: unknown): number {
  return 1000 * Number(getResponse(error)?.headers['retry-after']) || 0;
}
