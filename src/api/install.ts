import type { AxiosInstance } from 'axios';

import type { components } from './generated/schema';

type Schemas = components['schemas'];

export function createAuthorizationHeader(accessToken: string): { Authorization: string } {
  return { Authorization: `Bearer ${accessToken}` };
}

/** The first call for an `installId` registers it. */
export async function requestAccessToken(
  httpClient: AxiosInstance,
  credentials: Schemas['InstallRequest'],
): Promise<string> {
  const { data } = await httpClient.post<Schemas['TokenResponse']>('/installs', credentials);
  if (typeof data.accessToken !== 'string') throw new Error('The response of /installs has no accessToken.');
  return data.accessToken;
}

/** Resolves to whether the deletion is complete. Repeating the request is safe. */
export async function requestDeletion(
  httpClient: AxiosInstance,
  installId: string,
  accessToken: string,
): Promise<boolean> {
  const headers = createAuthorizationHeader(accessToken);
  return (await httpClient.delete(`/clips/${installId}`, { headers })).status === 204;
}
