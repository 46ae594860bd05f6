import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '../../../components/Banner';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { selectReportedDeletion } from '../../../stores/deletionStore';
import { useStores } from '../../../stores/StoresContext';

export function DeletionStatus() {
  const { t } = useTranslation();
  const deletion = useStore(useStores().deletions, selectReportedDeletion);
  const isOnline = useIsOnline();

  switch (deletion?.status) {
    case undefined:
      return null;
    case 'pending':
      return (
        <Banner
          tone="warning"
          icon="time"
          title={t('deletion.pending.title')}
          message={t(isOnline ? 'deletion.pending.online' : 'deletion.pending.offline')}
        />
      );
    case 'completed':
      return (
        <Banner
          tone="success"
          title={t('deletion.completed.title')}
          message={t('deletion.completed.message', { date: format(deletion.createdAt, 'PPp') })}
        />
      );
    case 'refused':
      return (
        <Banner tone="error" title={t('deletion.refused.title')} message={t('deletion.refused.message')} />
      );
  }
}
