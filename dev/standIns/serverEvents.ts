import type { ServerEvents } from '../../src/services/serverEvents';

/** `listeners` holds the `onChange` of each open socket, by access token. */
export function createServerEventsStandIn(): ServerEvents & { listeners: Map<string, () => void> } {
  const listeners = new Map<string, () => void>();
  return {
    listeners,
    subscribe: (accessToken, onChange) => {
      listeners.set(accessToken, onChange);
      return () => listeners.delete(accessToken);
    },
  };
}
