import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { DictionarySkeleton } from '../../components/DictionarySkeleton';
import { EmptyState } from '../../components/EmptyState';
import { FavoriteButton } from '../../components/FavoriteButton';
import { StackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { getKrioluForm } from '../../dictionary/forms';
import { useDictionary } from '../../hooks/useDictionary';
import type { RootScreenProps } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';
import { EntryDetails } from './components/EntryDetails';

export function EntryScreen({ route: { params }, navigation }: RootScreenProps<'Entry'>) {
  const { t } = useTranslation();
  const dictionary = useDictionary();
  const dialect = useStore(useStores().dialect, (state) => params.dialect ?? state.current);
  const entry = dictionary?.findEntry(params.entryId);

  return (
    <Screen
      header={
        <StackHeader title={t('dictionary.entry.title')}>
          {entry && (
            <IconButton
              icon="expand"
              label={t('translate.showLarge')}
              onPress={() =>
                navigation.navigate('LargeText', {
                  text: getKrioluForm(entry, dialect),
                  language: 'kea',
                  dialect,
                  sourceText: entry.english,
                })
              }
            />
          )}
          {entry && (
            <FavoriteButton
              kind="entry"
              refId={entry.id}
              source={entry.english}
              target={getKrioluForm(entry, dialect)}
              sourceLang="en"
              dialect={dialect}
            />
          )}
        </StackHeader>
      }
    >
      <ScreenScrollView>
        {!dictionary && <DictionarySkeleton />}
        {dictionary && entry && (
          <EntryDetails
            entry={entry}
            dialect={dialect}
            otherSenses={dictionary.listOtherSenses(entry)}
            onOpenSense={({ id }) => navigation.push('Entry', { ...params, entryId: id })}
          />
        )}
        {dictionary && !entry && (
          <EmptyState
            icon="book"
            title={t('dictionary.entry.missingTitle')}
            message={t('dictionary.entry.missingMessage')}
            action={{
              label: t('dictionary.open'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Dictionary' }, { pop: true }),
            }}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
