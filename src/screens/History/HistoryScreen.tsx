import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SectionLabel } from '../../components/SectionLabel';
import { SWIPEABLE_LIST_WINDOW_SIZE } from '../../components/SwipeableRow';
import { useScrollContentProps } from '../../hooks/useScrollContentProps';
import type { RootScreenProps } from '../../navigation/routes';
import { MAX_HISTORY_ITEM_COUNT } from '../../stores/historyStore';
import { useStores } from '../../stores/StoresContext';
import { colors } from '../../theme';
import { ClearHistoryButton } from './components/ClearHistoryButton';
import { HistoryRow } from './components/HistoryRow';
import { groupByDay } from './groupByDay';

export function HistoryScreen({ navigation }: RootScreenProps<'History'>) {
  const { t } = useTranslation();
  const { history, settings } = useStores();
  const { records } = useStore(history);
  const isEnabled = useStore(settings, (state) => state.historyEnabled);
  const sections = useMemo(() => groupByDay(records), [records]);
  const scrollContentProps = useScrollContentProps();
  const disabledNotice = {
    icon: 'eye-off',
    title: t('history.off.title'),
    message: t('history.off.message'),
    action: { label: t('history.off.action'), onPress: () => settings.update({ historyEnabled: true }) },
  } as const;

  return (
    <Screen
      header={
        <StackHeader title={t('history.title')}>
          <ClearHistoryButton isVisible={records.length > 0} />
        </StackHeader>
      }
    >
      {records.length > 0 ? (
        <SectionList
          {...scrollContentProps}
          sections={sections}
          stickySectionHeadersEnabled={false}
          windowSize={SWIPEABLE_LIST_WINDOW_SIZE}
          renderSectionHeader={({ section }) => <SectionLabel>{section.key}</SectionLabel>}
          renderItem={({ item }) => <HistoryRow item={item} />}
          ListHeaderComponent={isEnabled ? undefined : <Banner tone="info" {...disabledNotice} />}
          ListFooterComponent={
            <AppText variant="caption" color={colors.textMuted} isCentered>
              {t('history.limit', { limit: MAX_HISTORY_ITEM_COUNT })}
            </AppText>
          }
        />
      ) : (
        <ScreenScrollView>
          {isEnabled ? (
            <EmptyState
              icon="time"
              title={t('history.empty.title')}
              message={t('history.empty.message')}
              action={{ label: t('history.empty.action'), onPress: () => navigation.goBack() }}
            />
          ) : (
            <EmptyState color={colors.info} {...disabledNotice} />
          )}
        </ScreenScrollView>
      )}
    </Screen>
  );
}
