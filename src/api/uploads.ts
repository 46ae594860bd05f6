import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import type { components } from './generated/schema';
import { createAuthorizationHeader } from './install';

type Schemas = components['schemas'];

const AUDIO_UPLOAD_TIMEOUT_MS = 120_000;

async function postRecord(httpClient: AxiosInstance, path: string, body: object, config: AxiosRequestConfig) {
  const { data } = await httpClient.post<unknown>(path, body, config);
  // A captive portal answers 200 with its own page, which must not count as stored.
  if (data) throw new Error(`The response of ${path} has a body; expected none.`);
}

export function uploadMessage(
  httpClient: AxiosInstance,
  message: Schemas['MessageRequest'],
  accessToken: string,
): Promise<void> {
  return postRecord(httpClient, '/messages', message, { headers: createAuthorizationHeader(accessToken) });
}

export function uploadFeedback(
  httpClient: AxiosInstance,
  { audio, ...fields }: Omit<Schemas['FeedbackRequest'], 'audio'> & { audio: Blob | null },
  accessToken: string,
): Promise<void> {
  const headers = createAuthorizationHeader(accessToken);
  if (!audio) return postRecord(httpClient, '/feedback', fields, { headers });

  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value ?? ''));
  form.append('audio', audio);
  return postRecord(httpClient, '/feedback', form, {
    headers: { ...headers, 'Content-Type': 'multipart/form-data' },
    timeout: AUDIO_UPLOAD_TIMEOUT_MS,
  });
}
