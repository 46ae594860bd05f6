import { useScrollToTop } from '@react-navigation/native';
import { useDeferredValue, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { Badge } from '../../components/Badge';
import { DialectChip } from '../../components/DialectChip';
import { DictionarySkeleton } from '../../components/DictionarySkeleton';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useDictionary } from '../../hooks/useDictionary';
import { useScrollContentProps } from '../../hooks/useScrollContentProps';
import type { TabScreenProps } from '../../navigation/routes';
import { useStores } from '../../stores/StoresContext';
import { getOtherLanguage } from '../../text/languages';
import { FilterControls } from './components/FilterControls';
import { ListRow } from './components/ListRow';
import { OtherLanguageOffer } from './components/OtherLanguageOffer';
import { TranslateOffer } from './components/TranslateOffer';
import { useDictionaryFilter } from './hooks/useDictionaryFilter';
import { useDictionaryList } from './hooks/useDictionaryList';
import { useOpenResult } from './hooks/useOpenResult';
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
  const openResult = useOpenResult(dialect);
  const contentProps = useScrollContentProps();
  const { height, fontScale } = useWindowDimensions();
  const isPinned = height / fontScale >= MIN_HEIGHT_FOR_PINNED_CONTROLS;
  const listRef = useRef<FlatList<ListItem>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [listedFilter]);

  const letters = dictionary?.listLetters(filter.language === 'en' ? 'en' : dialect) ?? [];
  const controls = <FilterControls filter={filter} letters={letters} {...actions} />;

  function renderFooter() {
    if (!dictionary) return <DictionarySkeleton />;
    if (result?.matches.length === 0)
      return <TranslateOffer filter={listedFilter} isListEmpty={items.length === 0} />;
    if (result || listedFilter.letter) return null;
    const size = dictionary.entries.length.toLocaleString('en');
    return (
      <View style={styles.size}>
        <Badge icon="cloud-offline-outline" label={t('dictionary.size', { size })} />
      </View>
    );
  }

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
        renderItem={({ item }) => <ListRow item={item} dialect={dialect} onOpen={openResult} />}
        ListHeaderComponent={
          <View style={styles.group}>
            {!isPinned && controls}
            {result?.isOtherLanguage && (
              <OtherLanguageOffer
                language={getOtherLanguage(listedFilter.language)}
                onAccept={actions.chooseLanguage}
              />
            )}
          </View>
        }
        ListFooterComponent={renderFooter()}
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
