import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { ConfirmationDialog } from '../../../components/ConfirmationDialog';
import { SettingsRow } from '../../../components/SettingsRow';
import { useFavoritesExport } from '../../../hooks/useFavoritesExport';
import { useStores } from '../../../stores/StoresContext';
import { deleteUserData } from '../../../sync/dataDeletion';
import { colors } from '../../../theme';
import { DeletionStatus } from './DeletionStatus';

export function DeleteDataRow() {
  const { t } = useTranslation();
  const stores = useStores();
  const hasFavorites = useStore(stores.favorites, ({ records }) => records.length > 0);
  const exportFavorites = useFavoritesExport();
  const [isConfirming, setIsConfirming] = useState(false);

  const confirmDeletion = async () => {
    setIsConfirming(false);
    // A failed write shows its own toast, with Retry.
    if (await deleteUserData(stores)) stores.toast.show({ message: t('deletion.wiped'), tone: 'success' });
  };

  return (
    <SettingsRow
      icon="trash"
      color={colors.error}
      title={t('deletion.title')}
      subtitle={t('deletion.subtitle')}
      onPress={() => setIsConfirming(true)}
    >
      <DeletionStatus />
      <ConfirmationDialog
        isVisible={isConfirming}
        isDestructive
        icon="trash"
        title={t('deletion.confirmation.title')}
        message={t('deletion.confirmation.message')}
        confirmLabel={t('deletion.confirmation.confirm')}
        onConfirm={() => void confirmDeletion()}
        onCancel={() => setIsConfirming(false)}
      >
        {hasFavorites && (
          <Button
            variant="text"
            icon="share-outline"
            label={t('deletion.confirmation.export')}
            onPress={exportFavorites}
          />
        )}
      </ConfirmationDialog>
    </SettingsRow>
  );
}
