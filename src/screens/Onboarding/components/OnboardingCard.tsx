import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { colors } from '../../../theme';
import { styles } from '../styles/OnboardingScreen.styles';
import { BookArt } from './BookArt';
import { ConversationArt } from './ConversationArt';
import { IslandsArt } from './IslandsArt';

export const TOPICS = ['translation', 'dictionary', 'dialects'] as const;

const ART = { translation: ConversationArt, dictionary: BookArt, dialects: IslandsArt };

/** In a shorter window, or at a larger font, the drawing would push the text out of view. */
const MIN_HEIGHT_FOR_ART = 420;

interface OnboardingCardProps {
  topic: (typeof TOPICS)[number];
  size: { width: number; height: number | undefined };
  isCurrent: boolean;
}

export function OnboardingCard({ topic, size, isCurrent }: OnboardingCardProps) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const Art = ART[topic];
  return (
    <ScrollView
      aria-hidden={!isCurrent}
      alwaysBounceVertical={false}
      style={size}
      contentContainerStyle={styles.card}
    >
      {height / fontScale >= MIN_HEIGHT_FOR_ART && (
        <View aria-hidden style={styles.artFrame}>
          <View style={styles.art}>
            <Art />
          </View>
        </View>
      )}
      <View style={styles.text}>
        <AppText role="heading" variant="hero" isCentered>
          {t(`onboarding.${topic}.title`)}
        </AppText>
        <AppText color={colors.textSecondary} isCentered>
          {t(`onboarding.${topic}.message`)}
        </AppText>
      </View>
    </ScrollView>
  );
}
