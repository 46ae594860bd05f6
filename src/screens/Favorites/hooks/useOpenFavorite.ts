import { useNavigation } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import { loadDictionary } from '../../../dictionary/dictionary';
import { loadPhrases } from '../../../guides/guides';
import type { Favorite } from '../../../stores/favoritesStore';
import { useStores } from '../../../stores/StoresContext';

/** Returns the action that opens a favorite's origin, or its snapshot if an update removed the origin. */
export function useOpenFavorite(): (favorite: Favorite) => void {
  const navigation = useNavigation();
  const { translation } = useStores();

  return (favorite) => {
    const { kind, refId, snapshotSource, snapshotTarget, sourceLang, dialect } = favorite;
    const phrase = kind === 'guidePhrase' && loadPhrases().find(({ id }) => id === refId);
    Keyboard.dismiss();
    if (kind === 'translation') {
      translation.reopen({ sourceText: snapshotSource, targetText: snapshotTarget, sourceLang, dialect });
      navigation.navigate('Tabs', { screen: 'Translate' });
    } else if (kind === 'entry' && loadDictionary().findEntry(refId)) {
      navigation.navigate('Entry', { entryId: refId, dialect });
    } else if (phrase) {
      navigation.navigate('GuideDetail', { guideId: phrase.guide, lessonId: phrase.section, dialect });
    } else {
      navigation.navigate('FavoriteSnapshot', { favorite });
    }
  };
}
