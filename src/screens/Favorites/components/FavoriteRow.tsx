import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { SavedTextPair } from '../../../components/SavedTextPair';
import { SpeakerButton } from '../../../components/SpeakerButton';
import { SwipeableRow } from '../../../components/SwipeableRow';
import { type Favorite, getFavoriteTexts } from '../../../stores/favoritesStore';
import { useStores } from '../../../stores/StoresContext';
import { useOpenFavorite } from '../hooks/useOpenFavorite';

const KIND_ICONS = {
  translation: 'language-outline',
  entry: 'book-outline',
  guidePhrase: 'people-outline',
} as const;

export const FavoriteRow = memo(function FavoriteRow({ favorite }: { favorite: Favorite }) {
  const { id, kind, snapshotSource, snapshotTarget, dialect } = favorite;
  const { t } = useTranslation();
  const { favorites, toast } = useStores();
  const openFavorite = useOpenFavorite();
  const kindName = t(`favorites.kinds.${kind}`);

  const deleteFavorite = () => {
    favorites.remove(id);
    toast.show({
      message: t('favorites.removed'),
      action: { label: t('common.undo'), onPress: () => favorites.restore(favorite) },
    });
  };

  return (
    <SwipeableRow
      label={[snapshotSource, snapshotTarget, kindName, t(`dialect.names.${dialect}`)].join(', ')}
      onPress={() => openFavorite(favorite)}
      onDelete={deleteFavorite}
      trailing={<SpeakerButton text={getFavoriteTexts(favorite).kriolu} language="kea" dialect={dialect} />}
    >
      <SavedTextPair
        source={snapshotSource}
        target={snapshotTarget}
        dialect={dialect}
        icon={KIND_ICONS[kind]}
        caption={kindName}
      />
    </SwipeableRow>
  );
});
