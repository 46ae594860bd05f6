import { AppState } from 'react-native';

/**
 * Calls `listener` each time the app enters `state`, and returns the function that unsubscribes it.
 * `inactive` is not offered, because iOS also reports it under a permission prompt.
 */
export function subscribeToAppState(state: 'active' | 'background', listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (nextState) => {
    if (nextState === state) listener();
  });
  return () => subscription.remove();
}
