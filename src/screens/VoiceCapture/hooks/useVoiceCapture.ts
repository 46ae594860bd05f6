import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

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
      // Not on `inactive`, which iOS also reports under its permission prompt.
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'background') capture.stop();
      });
      return () => {
        subscription.remove();
        capture.discard();
      };
    }, [capture]),
  );

  return capture;
}
