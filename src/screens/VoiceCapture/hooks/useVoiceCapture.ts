import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { subscribeToAppState } from '../../../services/appState';
import { useServices } from '../../../services/ServicesContext';
import { useStores } from '../../../stores/StoresContext';
import { createVoiceCapture, type VoiceCapture } from '../../../voice/voiceCapture';

/** Starts a capture when the sheet opens, and discards it as soon as the sheet starts to close. */
export function useVoiceCapture(): VoiceCapture {
  const services = useServices();
  const stores = useStores();
  const [capture] = useState(() => createVoiceCapture(services, stores));

  useFocusEffect(
    useCallback(() => {
      capture.start();
      const unsubscribe = subscribeToAppState('background', capture.stop);
      return () => {
        unsubscribe();
        capture.discard();
      };
    }, [capture]),
  );

  return capture;
}
