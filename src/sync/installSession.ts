import { getRandomValues } from 'expo-crypto';

import { getErrorStatus } from '../api/apiError';
import { requestAccessToken } from '../api/install';
import type { Services } from '../services/Services';

const SECRET_BYTE_COUNT = 32;

export interface InstallSession {
  /** Runs `sendRequest` with a token of `installId`, and once more with a new token after a 401. */
  runAuthorized: <Result>(
    installId: string,
    sendRequest: (accessToken: string) => Promise<Result>,
  ) => Promise<Result>;
  deleteCredentials: (installId: string) => Promise<void>;
}

const getSecretKey = (installId: string) => `install-secret.${installId}`;

function createSecret(): string {
  const bytes = getRandomValues(new Uint8Array(SECRET_BYTE_COUNT));
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Each installId has its own secret, so that an old install can still finish its deletion. */
export function createInstallSession({ httpClient, secureStorage }: Services): InstallSession {
  // Concurrent callers share one promise, so that they cannot create two secrets.
  const tokens = new Map<string, Promise<string>>();

  async function fetchToken(installId: string): Promise<string> {
    let secret = await secureStorage.getItem(getSecretKey(installId));
    if (!secret) {
      secret = createSecret();
      // Stored first: the server must never know a secret that the phone has lost.
      await secureStorage.setItem(getSecretKey(installId), secret);
    }
    return requestAccessToken(httpClient, { installId, secret });
  }

  function getToken(installId: string): Promise<string> {
    const token = tokens.get(installId) ?? fetchToken(installId);
    tokens.set(installId, token);
    token.catch(() => tokens.delete(installId));
    return token;
  }

  return {
    runAuthorized: async (installId, sendRequest) => {
      try {
        return await sendRequest(await getToken(installId));
      } catch (error) {
        if (getErrorStatus(error) !== 401) throw error;
        tokens.delete(installId);
        return sendRequest(await getToken(installId));
      }
    },
    deleteCredentials: (installId) => {
      tokens.delete(installId);
      return secureStorage.deleteItem(getSecretKey(installId));
    },
  };
}
