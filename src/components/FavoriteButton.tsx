import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { type FavoriteContent, findFavorite } from '../stores/favoritesStore';
import { useStores } from '../stores/StoresContext';
import { colors } from '../theme';
import { IconButton } from './IconButton';

interface FavoriteButtonProps extends Pick<FavoriteContent, 'kind' | 'refId' | 'sourceLang' | 'dialect'> {
  source: string;
  target: string;
  variant?: ComponentProps<typeof IconButton>['variant'];
}

/** The star that adds its content to the favorites, or removes it. */
export function FavoriteButton({ source, target, variant, ...fields }: FavoriteButtonProps) {
  const { t } = useTranslation();
  const { favorites } = useStores();
  const content = { ...fields, snapshotSource: source, snapshotTarget: target };
  const isFavorite = useStore(favorites, ({ records }) => findFavorite(records, content) !== undefined);

  const toggleFavorite = () => {
    favorites.toggle(content);
    AccessibilityInfo.announceForAccessibility(t(isFavorite ? 'favorites.removed' : 'favorites.added'));
  };

  return (
    <IconButton
      variant={variant}
      icon={isFavorite ? 'star' : 'star-outline'}
      color={isFavorite ? colors.warning : undefined}
      label={t(isFavorite ? 'favorites.remove' : 'favorites.add')}
      accessibilityHint={source}
      onPress={toggleFavorite}
    />
  );
}
