import { AxiosError, HttpStatusCode, isAxiosError } from 'axios';

export type FailureReason = 'timeout' | 'unreachable' | 'throttled' | 'server';

/** Classifies the error of an API call by what the user can do about it. */
export function getFailureReason(error: unknown): FailureReason {
  if (!isAxiosError(error)) return 'server';
  if (error.code === AxiosError.ETIMEDOUT) return 'timeout';
  if (!error.response) return 'unreachable';
  return error.response.status === Number(HttpStatusCode.TooManyRequests) ? 'throttled' : 'server';
}
