import { useEffect } from 'react';

import { useServices } from '../../../services/ServicesContext';
import { useStores } from '../../../stores/StoresContext';

/** Plays the success or error haptic when a translation request settles. */
export function useOutcomeHaptics(): void {
  const { haptics } = useServices();
  const { translation } = useStores();
  useEffect(
    () => translation.onSettled(({ status }) => haptics.play(status === 'done' ? 'success' : 'error')),
    [haptics, translation],
  );
}
