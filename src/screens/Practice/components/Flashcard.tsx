import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { FadeIn } from '../../../components/FadeIn';
import { SpeakerButton } from '../../../components/SpeakerButton';
import type { PracticeCard } from '../../../guides/practice';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLanguageLabel } from '../../../hooks/useLanguageLabel';
import { getOtherLanguage, type Language } from '../../../text/languages';
import { colors } from '../../../theme';
import { styles } from '../styles/Flashcard.styles';

const MAX_HERO_LENGTH = 20;

interface FlashcardProps {
  card: PracticeCard;
  firstLanguage: Language;
  isRevealed: boolean;
  isRetry: boolean;
}

function CardSide({ card, language }: { card: PracticeCard; language: Language }) {
  const isKriolu = language === 'kea';
  const text = isKriolu ? card.kriolu : card.english;
  useAnnouncement(text);
  return (
    <FadeIn style={styles.side}>
      <AppText variant="label" color={colors.textMuted} isCentered>
        {useLanguageLabel(language, card.dialect)}
      </AppText>
      <AppText
        testID={`flashcard-${language}`}
        variant={text.length > MAX_HERO_LENGTH ? 'title' : 'hero'}
        color={isKriolu ? colors.accentLight : colors.text}
        isCentered
      >
        {text}
      </AppText>
      {isKriolu && <SpeakerButton text={text} language="kea" dialect={card.dialect} />}
    </FadeIn>
  );
}

export function Flashcard({ card, firstLanguage, isRevealed, isRetry }: FlashcardProps) {
  const { t } = useTranslation();
  return (
    <Card variant="featured" style={styles.card}>
      <View style={styles.half}>
        {isRetry && <Badge icon="refresh" color={colors.warning} label={t('practice.secondTry')} />}
        <CardSide card={card} language={firstLanguage} />
      </View>
      <View style={styles.divider} />
      <View style={styles.half}>
        <View style={styles.answer}>
          {isRevealed && <CardSide card={card} language={getOtherLanguage(firstLanguage)} />}
          <AppText variant="bodySmall" color={colors.textSecondary} isCentered>
            {isRevealed ? card.note : t(`practice.prompts.${firstLanguage}`)}
          </AppText>
        </View>
      </View>
    </Card>
  );
}
