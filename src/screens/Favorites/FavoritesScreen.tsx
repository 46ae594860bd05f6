import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/Header';
import { HeaderButton } from '../../components/HeaderButton';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useFavoritesExport } from '../../hooks/useFavoritesExport';
import { useStores } from '../../stores/StoresContext';
import { colors } from '../../theme';
import { FavoriteList } from './components/FavoriteList';

export function FavoritesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exportFavorites = useFavoritesExport();
  const hasFavorites = useStore(useStores().favorites, ({ records }) => records.length > 0);

  return (
    <Screen
      header={
        <TabHeader title={t('favorites.title')}>
          {hasFavorites && (
            <>
              <HeaderButton
                icon="albums-outline"
                label={t('favorites.practice')}
                onPress={() => navigation.navigate('Practice', { source: 'favorites' })}
              />
              <IconButton
                icon="share-outline"
                label={t('favorites.export')}
                accessibilityHint={t('favorites.exportHint')}
                onPress={exportFavorites}
              />
            </>
          )}
        </TabHeader>
      }
    >
      {hasFavorites ? (
        <FavoriteList />
      ) : (
        <ScreenScrollView>
          <EmptyState
            icon="star"
            color={colors.warning}
            title={t('favorites.empty.title')}
            message={t('favorites.empty.message')}
            action={{
              label: t('favorites.empty.action'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Translate' }),
            }}
          />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
