import Constants from 'expo-constants';

const DEFAULT_API_PORT = '8000';

/** Django runs on the computer that serves the bundle, unless EXPO_PUBLIC_API_URL names another server. */
export function getDevApiUrl(): string {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? globalThis.location.hostname;
  const port = process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT;
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${host}:${port}`;
}
