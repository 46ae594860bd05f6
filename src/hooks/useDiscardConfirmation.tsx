import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmationDialog } from '../components/ConfirmationDialog';

interface DiscardConfirmation {
  /** The screen renders this. */
  dialog: ReactNode;
  /** Runs `submit` and goes back without a question. Later calls do nothing, so a double tap submits once. */
  submitAndLeave: (submit: () => void) => void;
}

/** Asks before a back button, gesture or close button leaves a screen that `hasUnsavedText`. */
export function useDiscardConfirmation(hasUnsavedText: boolean, onDiscard?: () => void): DiscardConfirmation {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedText, ({ data: { action } }) => {
    Keyboard.dismiss();
    if (isLeavingRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  const discardText = () => {
    isLeavingRef.current = true;
    setBlockedAction(null);
    onDiscard?.();
    if (blockedAction) navigation.dispatch(blockedAction);
  };

  return {
    submitAndLeave: (submit) => {
      if (isLeavingRef.current) return;
      isLeavingRef.current = true;
      submit();
      navigation.goBack();
    },
    dialog: (
      <ConfirmationDialog
        isVisible={blockedAction !== null}
        isDestructive
        icon="create-outline"
        title={t('message.discard.title')}
        message={t('message.discard.message')}
        confirmLabel={t('message.discard.confirm')}
        cancelLabel={t('message.discard.cancel')}
        onConfirm={discardText}
        onCancel={() => setBlockedAction(null)}
      />
    ),
  };
}
