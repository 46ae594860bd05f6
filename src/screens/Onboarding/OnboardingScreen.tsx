import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStores } from '../../stores/StoresContext';
import { spacing } from '../../theme';
import { OnboardingCard, TOPICS } from './components/OnboardingCard';
import { styles } from './styles/OnboardingScreen.styles';

const LAST_INDEX = TOPICS.length - 1;

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { detection, onboarding } = useStores();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlatList<(typeof TOPICS)[number]>>(null);
  const visibleIndexRef = useRef(0);
  const [pageIndex, setPageIndex] = useState(0);
  const [height, setHeight] = useState<number>();
  const topic = TOPICS[pageIndex];
  useAnnouncement(topic && t(`onboarding.${topic}.title`));

  const trackScrollOffset = (offset: number) => {
    const index = Math.min(LAST_INDEX, Math.max(0, Math.round(offset / width)));
    // The first frames of the scroll that Next starts still show the previous page, and must not undo it.
    if (index !== visibleIndexRef.current) setPageIndex(index);
    visibleIndexRef.current = index;
  };
  const showPage = (index: number, animated: boolean) => {
    setPageIndex(index);
    listRef.current?.scrollToOffset({ offset: index * width, animated });
  };
  const allowLocation = async () => {
    await detection.enableAuto();
    onboarding.update({ isComplete: true });
  };
  const declineLocation = () => {
    detection.disableAuto();
    onboarding.update({ isComplete: true });
  };

  return (
    <Screen>
      <FlatList
        ref={listRef}
        testID="onboarding-pages"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={TOPICS}
        keyExtractor={(item) => item}
        renderItem={({ item }) => (
          <OnboardingCard topic={item} size={{ width, height }} isCurrent={item === topic} />
        )}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => trackScrollOffset(nativeEvent.contentOffset.x)}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={[styles.pages, { marginTop: insets.top }]}
      />
      <View style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}>
        <View
          accessible
          role="img"
          aria-label={t('onboarding.page', { number: pageIndex + 1, total: TOPICS.length })}
          style={styles.dots}
        >
          {TOPICS.map((item) => (
            <View key={item} style={[styles.dot, item === topic && styles.currentDot]} />
          ))}
        </View>
        {pageIndex < LAST_INDEX ? (
          <>
            <Button
              label={t('onboarding.next')}
              trailingIcon="arrow-forward"
              onPress={() => showPage(pageIndex + 1, !isMotionReduced)}
            />
            <Button
              variant="text"
              label={t('onboarding.skip')}
              onPress={() => showPage(LAST_INDEX, false)}
              style={styles.skip}
            />
          </>
        ) : (
          <>
            <Button label={t('onboarding.allow')} icon="location" onPress={() => void allowLocation()} />
            <Button variant="secondary" label={t('onboarding.notNow')} onPress={declineLocation} />
          </>
        )}
      </View>
    </Screen>
  );
}
