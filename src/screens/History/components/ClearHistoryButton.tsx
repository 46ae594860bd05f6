import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '../../../components/ConfirmationDialog';
import { HeaderButton } from '../../../components/HeaderButton';
import { useStores } from '../../../stores/StoresContext';

export function ClearHistoryButton({ isVisible }: { isVisible: boolean }) {
  const { t } = useTranslation();
  const { history, toast } = useStores();
  const [isConfirming, setIsConfirming] = useState(false);

  const clearHistory = () => {
    setIsConfirming(false);
    history.clear();
    toast.show({ message: t('history.clear.done'), tone: 'success' });
  };

  return (
    <>
      {isVisible && <HeaderButton label={t('history.clear.action')} onPress={() => setIsConfirming(true)} />}
      <ConfirmationDialog
        isVisible={isConfirming}
        isDestructive
        icon="trash"
        title={t('history.clear.title')}
        message={t('history.clear.message')}
        confirmLabel={t('history.clear.confirm')}
        onConfirm={clearHistory}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
