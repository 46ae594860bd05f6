import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { subscribeToAppState } from '../services/appState';
import type { Utterance } from '../stores/speechStore';
import { useStores } from '../stores/StoresContext';
import { IconButton } from './IconButton';

interface SpeakerButtonProps extends Utterance {
  variant?: 'tinted' | 'solid' | 'plain';
  /** What a screen reader says. The default is "Listen to {text}". */
  label?: string;
}

/** Reads `text` aloud. It stops on a second tap, when `text` changes, or when its screen is left. */
export function SpeakerButton({ text, language, dialect, variant = 'tinted', label }: SpeakerButtonProps) {
  const { t } = useTranslation();
  const { speech } = useStores();
  const id = [useId(), language, dialect, text].join(':');
  const status = useStore(speech, (state) => (state.activeId === id ? state.status : 'idle'));
  const isActive = status !== 'idle';

  useFocusEffect(
    useCallback(() => {
      if (!isActive) return;
      const unsubscribe = subscribeToAppState('background', speech.stop);
      return () => {
        unsubscribe();
        if (speech.getState().activeId === id) speech.stop();
      };
    }, [id, isActive, speech]),
  );

  const idleIcon = variant === 'solid' ? 'volume-high' : 'volume-high-outline';
  return (
    <IconButton
      icon={isActive ? 'stop' : idleIcon}
      label={isActive ? t('speech.stop') : (label ?? t('speech.listen', { text }))}
      variant={isActive ? 'solid' : variant}
      isBusy={status === 'loading'}
      disabled={text.trim() === ''}
      onPress={() => (isActive ? speech.stop() : void speech.play(id, { text, language, dialect }))}
    />
  );
}
