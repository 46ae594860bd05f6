import { useTranslation } from 'react-i18next';

import { useServices } from '../services/ServicesContext';
import { useStores } from '../stores/StoresContext';

/** Returns copy and share actions that report their outcome in a toast. */
export function useTextActions(): { copyText: (text: string) => void; shareText: (text: string) => void } {
  const { t } = useTranslation();
  const { clipboard, sharing } = useServices();
  const { toast } = useStores();
  return {
    copyText: (text) => {
      clipboard.copyText(text).then(
        () => toast.show({ message: t('common.copied'), tone: 'success' }),
        () => toast.show({ message: t('common.copyFailed'), tone: 'error' }),
      );
    },
    shareText: (text) => {
      sharing.shareText(text).catch(() => toast.show({ message: t('common.shareFailed'), tone: 'error' }));
    },
  };
}
