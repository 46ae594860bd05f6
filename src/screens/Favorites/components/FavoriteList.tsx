import { useScrollToTop } from '@react-navigation/native';
import { useDeferredValue, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type ListRenderItemInfo, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/SearchField';
import { SectionLabel } from '../../../components/SectionLabel';
import { SWIPEABLE_LIST_WINDOW_SIZE } from '../../../components/SwipeableRow';
import { searchFavorites } from '../../../favorites/search';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useScrollContentProps } from '../../../hooks/useScrollContentProps';
import type { Favorite } from '../../../stores/favoritesStore';
import { useStores } from '../../../stores/StoresContext';
import { colors } from '../../../theme';
import { styles } from '../styles/FavoritesScreen.styles';
import { FavoriteRow } from './FavoriteRow';

const renderRow = ({ item }: ListRenderItemInfo<Favorite>) => <FavoriteRow favorite={item} />;

export function FavoriteList() {
  const { t } = useTranslation();
  const { records } = useStore(useStores().favorites);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const matches = useMemo(() => searchFavorites(records, deferredQuery), [records, deferredQuery]);
  const countLabel = t(deferredQuery ? 'favorites.matchCount' : 'favorites.count', { count: matches.length });
  const listRef = useRef<FlatList<Favorite>>(null);
  useScrollToTop(listRef);
  useAnnouncement(deferredQuery ? countLabel : undefined);

  return (
    <FlatList
      {...useScrollContentProps()}
      ref={listRef}
      data={matches}
      renderItem={renderRow}
      windowSize={SWIPEABLE_LIST_WINDOW_SIZE}
      keyboardDismissMode="on-drag"
      // Android's default detaches the header when it scrolls out of view, and the search field loses focus.
      removeClippedSubviews={false}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        <>
          <SearchField label={t('favorites.search')} value={query} onChangeText={setQuery} />
          {matches.length > 0 && (
            <View style={styles.summary}>
              <SectionLabel>{countLabel}</SectionLabel>
              <AppText aria-hidden variant="caption" color={colors.textMuted}>
                {t('favorites.swipeHint')}
              </AppText>
            </View>
          )}
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title={t('favorites.noMatches.title')}
          message={t('favorites.noMatches.message')}
          action={{ label: t('favorites.noMatches.action'), onPress: () => setQuery('') }}
        />
      }
    />
  );
}
