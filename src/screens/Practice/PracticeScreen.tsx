import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewInstance } from 'react-native';

import { Button } from '../../components/Button';
import { StackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { getLesson } from '../../guides/guides';
import type { RootScreenProps } from '../../navigation/routes';
import { getOtherLanguage, type Language } from '../../text/languages';
import { Flashcard } from './components/Flashcard';
import { PracticeFooter } from './components/PracticeFooter';
import { RoundProgress } from './components/RoundProgress';
import { RoundSummary } from './components/RoundSummary';
import { usePractice } from './hooks/usePractice';
import { styles } from './styles/PracticeScreen.styles';

export function PracticeScreen({ navigation, route: { params } }: RootScreenProps<'Practice'>) {
  const { t } = useTranslation();
  const { round, isRevealed, revealAnswer, gradeAnswer, restartRound } = usePractice(params);
  const [firstLanguage, setFirstLanguage] = useState<Language>('en');
  const otherLanguage = getOtherLanguage(firstLanguage);
  const scrollRef = useRef<ScrollViewInstance>(null);
  // After a long question, the answer appears below the visible area.
  const scrollToAnswer = () => {
    if (isRevealed) scrollRef.current?.scrollToEnd({ animated: false });
  };
  const [card] = round.queue;
  const title = params.source === 'lesson' ? getLesson(params.lessonId).title : t('practice.favoritesTitle');

  if (!card) {
    return (
      <Screen header={<StackHeader title={title} />}>
        <ScreenScrollView contentContainerStyle={styles.content}>
          <RoundSummary round={round} />
        </ScreenScrollView>
        <PracticeFooter>
          <Button
            variant="secondary"
            label={t('practice.restart')}
            onPress={restartRound}
            style={styles.action}
          />
          <Button label={t('practice.done')} onPress={() => navigation.goBack()} style={styles.action} />
        </PracticeFooter>
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <StackHeader title={title}>
          <IconButton
            icon="swap-vertical"
            label={t(`practice.showFirst.${otherLanguage}`)}
            onPress={() => setFirstLanguage(otherLanguage)}
          />
        </StackHeader>
      }
    >
      <ScreenScrollView
        key={card.id}
        ref={scrollRef}
        onContentSizeChange={scrollToAnswer}
        contentContainerStyle={styles.content}
      >
        <RoundProgress round={round} />
        <Flashcard
          card={card}
          firstLanguage={firstLanguage}
          isRevealed={isRevealed}
          isRetry={round.missedCards.includes(card)}
        />
      </ScreenScrollView>
      <PracticeFooter>
        {isRevealed ? (
          <>
            <Button
              variant="secondary"
              icon="refresh"
              label={t('practice.missed')}
              onPress={() => gradeAnswer(false)}
              style={styles.action}
            />
            <Button
              icon="checkmark"
              label={t('practice.recalled')}
              onPress={() => gradeAnswer(true)}
              style={styles.action}
            />
          </>
        ) : (
          <Button icon="eye" label={t('practice.reveal')} onPress={revealAnswer} style={styles.action} />
        )}
      </PracticeFooter>
    </Screen>
  );
}
