import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { FadeIn } from '../../../components/FadeIn';
import { FavoriteButton } from '../../../components/FavoriteButton';
import { IconButton } from '../../../components/IconButton';
import { SectionLabel } from '../../../components/SectionLabel';
import { SpeakerButton } from '../../../components/SpeakerButton';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useLanguageLabel } from '../../../hooks/useLanguageLabel';
import { useTextActions } from '../../../hooks/useTextActions';
import { useStores } from '../../../stores/StoresContext';
import type { Translation } from '../../../stores/translationStore';
import { getOtherLanguage } from '../../../text/languages';
import { colors } from '../../../theme';
import { styles } from '../styles/ResultCard.styles';

export function ResultCard({ translation }: { translation: Translation }) {
  const { sourceText, sourceLang, targetText, dialect } = translation;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { copyText, shareText } = useTextActions();
  const utterance = { text: targetText, language: getOtherLanguage(sourceLang), dialect };
  const languageLabel = useLanguageLabel(utterance.language, dialect);
  const isOutdated = useStore(useStores().translation, (state) => state.inputText.trim() !== sourceText);
  useAnnouncement(targetText);

  const showLargeText = () => {
    Keyboard.dismiss();
    navigation.navigate('LargeText', { ...utterance, sourceText });
  };

  return (
    <Card variant="featured" style={[styles.card, isOutdated && styles.inactiveCard]}>
      <View style={styles.labels}>
        <SectionLabel color={colors.accentLight}>{languageLabel}</SectionLabel>
        <AppText variant="caption" color={colors.textMuted} style={styles.origin}>
          {t(isOutdated ? 'translate.outdated' : 'translate.machineTranslation')}
        </AppText>
      </View>
      <FadeIn>
        <AppText
          testID="translation-result"
          variant="result"
          selectable
          color={isOutdated ? colors.textMuted : colors.text}
        >
          {targetText}
        </AppText>
      </FadeIn>
      <View style={styles.actions}>
        <View style={styles.actionGroup}>
          <SpeakerButton {...utterance} variant="solid" label={t('speech.listenToTranslation')} />
          <IconButton icon="expand" label={t('translate.showLarge')} onPress={showLargeText} />
        </View>
        <View style={styles.actionGroup}>
          <IconButton
            icon="share-outline"
            label={t('translate.share')}
            onPress={() => shareText(targetText)}
          />
          <IconButton icon="copy-outline" label={t('translate.copy')} onPress={() => copyText(targetText)} />
          <FavoriteButton
            kind="translation"
            refId={translation.id}
            source={sourceText}
            target={targetText}
            sourceLang={sourceLang}
            dialect={dialect}
          />
        </View>
      </View>
    </Card>
  );
}
