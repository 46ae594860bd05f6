export interface ServerEvents {
  /**
   * Opens the WebSocket of the install that owns `accessToken`, and returns the function that closes it.
   * The server replays no events, so `onChange` runs once the socket is open, and then for each event.
   */
  subscribe: (accessToken: string, onChange: () => void) => () => void;
}

export function createServerEvents(apiUrl: string): ServerEvents {
  const url = `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/events`;
  return {
    subscribe: (accessToken, onChange) => {
      // The token is a subprotocol, because a proxy would log a query string.
      const socket = new WebSocket(url, ['bearer', accessToken]);
      socket.onopen = socket.onmessage = () => onChange();
      return () => socket.close();
    },
  };
}
