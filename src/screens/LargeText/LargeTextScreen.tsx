import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { StackHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SpeakerButton } from '../../components/SpeakerButton';
import { useLanguageLabel } from '../../hooks/useLanguageLabel';
import type { RootScreenProps } from '../../navigation/routes';
import { colors, spacing } from '../../theme';
import { fitFont } from './fitFont';
import { styles } from './styles/LargeTextScreen.styles';

/** Shows a translation large enough for another person to read. */
export function LargeTextScreen({ route }: RootScreenProps<'LargeText'>) {
  const { text, language, dialect, sourceText } = route.params;
  const languageLabel = useLanguageLabel(language, dialect);
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const [isFlipped, setIsFlipped] = useState(false);
  const fontStyle = fitFont(text, { width: width - 2 * spacing.gutter, height: height / 2 });

  return (
    <Screen
      header={
        <StackHeader title={languageLabel}>
          <SpeakerButton
            text={text}
            language={language}
            dialect={dialect}
            label={t('speech.listenToTranslation')}
          />
          <IconButton
            icon="sync"
            label={t('translate.flip')}
            variant={isFlipped ? 'solid' : 'tinted'}
            aria-selected={isFlipped}
            onPress={() => setIsFlipped(!isFlipped)}
          />
        </StackHeader>
      }
    >
      <ScreenScrollView>
        <View style={[styles.translation, isFlipped && styles.flipped]}>
          <AppText variant="hero" allowFontScaling={false} style={fontStyle}>
            {text}
          </AppText>
        </View>
        <View style={styles.source}>
          <AppText color={colors.textSecondary}>{sourceText}</AppText>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
