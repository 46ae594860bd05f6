import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useStores } from '../../../stores/StoresContext';
import type { DictionaryFilter } from '../hooks/useDictionaryFilter';

/** Hands the query to Translate. It fills the screen when the list is empty, and otherwise follows it. */
export function TranslateOffer({ filter, isListEmpty }: { filter: DictionaryFilter; isListEmpty: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { translation } = useStores();
  useAnnouncement(isListEmpty ? t('dictionary.noMatches') : undefined);

  const translateQuery = () => {
    Keyboard.dismiss();
    translation.fillInput(filter.query, filter.language);
    translation.translate();
    navigation.navigate('Tabs', { screen: 'Translate' });
  };
  const action = { label: t('dictionary.translateQuery'), onPress: translateQuery };

  return isListEmpty ? (
    <EmptyState
      icon="search"
      title={t('dictionary.noMatches')}
      message={t('dictionary.noMatchesHint')}
      action={action}
    />
  ) : (
    <Button variant="secondary" icon="language" {...action} />
  );
}
