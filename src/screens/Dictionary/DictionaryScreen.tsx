import { useScrollToTop } from '@react-navigation/native';
import { useDeferredValue, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { DialectChip } from '../../components/DialectChip';
import { DictionarySkeleton } from '../../components/DictionarySkeleton';
import { TabHeader } from '../../components/Header';
import { OtherLanguageOffer } from '../../components/OtherLanguageOffer';
import { Screen } from '../../components/Screen';
import { useDictionary } from '../../hooks/useDictionary';
import { useOpenEntry } from '../../hooks/useOpenEntry';
import { useScrollContentProps } from '../../hooks/useScrollContentProps';
import type { TabScreenProps } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';
import { getOtherLanguage } from '../../text/languages';
import { FilterControls } from './components/FilterControls';
import { ListRow } from './components/ListRow';
import { SizeCaption } from './components/SizeCaption';
import { TranslateOffer } from './components/TranslateOffer';
import { useDictionaryFilter } from './hooks/useDictionaryFilter';
import { useDictionaryList } from './hooks/useDictionaryList';
import type { ListItem } from './listItems';
import { styles } from './styles/DictionaryScreen.styles';

/** In a shorter window, or at a larger font, pinned controls and the keyboard would leave no room for rows. */
const MIN_HEIGHT_FOR_PINNED_CONTROLS = 700;

export function DictionaryScreen(props: TabScreenProps<'Dictionary'>) {
  const { t } = useTranslation();
  const dictionary = useDictionary();
  const dialect = useStore(useStores().dialect, (state) => state.current);
  const [filter, actions] = useDictionaryFilter(props);
  // The field shows a keystroke before the rows for it render.
  const listedFilter = useDeferredValue(filter);
  const { items, result } = useDictionaryList(dictionary, listedFilter, dialect);
  const openEntry = useOpenEntry(dialect);
  const contentProps = useScrollContentProps();
  const { height, fontScale } = useWindowDimensions();
  const isPinned = height / fontScale >= MIN_HEIGHT_FOR_PINNED_CONTROLS;
  const listRef = useRef<FlatList<ListItem>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [listedFilter]);

  const letters = dictionary?.listLetters(filter.language === 'en' ? 'en' : dialect) ?? [];
  const controls = <FilterControls filter={filter} letters={letters} {...actions} />;
  const otherLanguage = result?.isOtherLanguage ? getOtherLanguage(listedFilter.language) : undefined;
  const isStartState = dictionary && !result && !listedFilter.letter;

  const listHeader = (
    <View style={styles.group}>
      {!isPinned && controls}
      {isStartState && <SizeCaption entryCount={dictionary.entries.length} />}
      {otherLanguage && (
        <OtherLanguageOffer
          language={otherLanguage}
          actionLabel={t(`dictionary.searchLabel.${otherLanguage}`)}
          onAccept={() => actions.chooseLanguage(otherLanguage)}
        />
      )}
    </View>
  );
  const listFooter = (
    <>
      {!dictionary && <DictionarySkeleton />}
      {result?.matches.length === 0 && (
        <TranslateOffer
          query={listedFilter.query}
          language={otherLanguage ?? listedFilter.language}
          isListEmpty={items.length === 0}
        />
      )}
    </>
  );

  return (
    <Screen
      header={
        <TabHeader title={t('dictionary.title')}>
          <DialectChip />
        </TabHeader>
      }
    >
      {isPinned && <View style={styles.pinnedControls}>{controls}</View>}
      <FlatList
        {...contentProps}
        ref={listRef}
        testID="dictionary-list"
        data={items}
        renderItem={({ item }) => <ListRow item={item} dialect={dialect} onOpen={openEntry} />}
        ListHeaderComponent={listHeader}
        ListFooterComponent={listFooter}
        ListFooterComponentStyle={styles.footer}
        keyboardDismissMode="on-drag"
        windowSize={7}
        contentContainerStyle={[
          contentProps.contentContainerStyle,
          styles.content,
          isPinned && styles.contentBelowControls,
        ]}
      />
    </Screen>
  );
}
