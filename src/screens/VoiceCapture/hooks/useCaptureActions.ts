import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { useServices } from '../../../services/ServicesContext';
import { useStores } from '../../../stores/StoresContext';
import { isFixEdited, type VoiceCapture } from '../../../voice/voiceCapture';

export interface CaptureActions {
  /** Queues the feedback, and translates the text. */
  submitReview: () => void;
  /** Only puts the text into the input. */
  acceptPrivately: () => void;
}

/** Returns the two ways to leave the sheet with its text, and the dialog that guards every other way. */
export function useCaptureActions(capture: VoiceCapture): CaptureActions & { dialog: ReactNode } {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { toast, translation } = useStores();
  const { dialog, submitAndLeave } = useDiscardConfirmation(useStore(capture, isFixEdited));

  function fillInput(): void {
    Keyboard.dismiss();
    translation.fillInput(capture.getState().finalText.trim(), capture.language);
  }

  return {
    dialog,
    acceptPrivately: () => submitAndLeave(fillInput),
    submitReview: () =>
      submitAndLeave(() => {
        if (isFixEdited(capture.getState())) toast.show({ message: t('voice.fix.saved'), tone: 'success' });
        void capture.submit();
        haptics.play('success');
        fillInput();
        translation.translate();
      }),
  };
}
