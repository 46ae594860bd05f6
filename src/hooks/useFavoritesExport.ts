import { useTranslation } from 'react-i18next';

import { formatFavoritesCsv } from '../favorites/csv';
import { useServices } from '../services/ServicesContext';
import { useStores } from '../stores/StoresContext';

/** Returns the action that opens the share sheet with all favorites as a CSV file. A failure shows a toast. */
export function useFavoritesExport(): () => void {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { favorites, toast } = useStores();
  return () => {
    sharing
      .shareCsvFile('mantenha-favorites.csv', formatFavoritesCsv(favorites.getState().records))
      .catch(() => toast.show({ message: t('favorites.exportFailed'), tone: 'error' }));
  };
}
