import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { FadeIn } from '../../../components/FadeIn';
import { Icon } from '../../../components/Icon';
import { SectionLabel } from '../../../components/SectionLabel';
import { Skeleton } from '../../../components/Skeleton';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { colors, typography } from '../../../theme';
import { styles } from '../styles/VoiceCapture.styles';

export function RawTranscriptCard({ transcript }: { transcript: string }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <SectionLabel>{t('voice.heard')}</SectionLabel>
      <AppText color={colors.textSecondary}>{transcript}</AppText>
    </Card>
  );
}

/** The transcript that the buttons act on. A null `transcript` is still being corrected. */
export function BestTranscriptCard({
  transcript,
  isCorrected,
}: {
  transcript: string | null;
  isCorrected: boolean;
}) {
  const { t } = useTranslation();
  useAnnouncement(transcript ?? undefined);
  return (
    <Card variant="featured" style={styles.card}>
      <View style={styles.labelRow}>
        {isCorrected && <Icon name="sparkles" size={13} />}
        <SectionLabel color={colors.accentLight}>
          {t(isCorrected ? 'voice.corrected' : 'voice.heard')}
        </SectionLabel>
      </View>
      {transcript === null ? (
        <View accessible role="progressbar" aria-label={t('voice.titles.correcting')}>
          <Skeleton height={typography.result.lineHeight} width="70%" />
        </View>
      ) : (
        <FadeIn>
          <AppText testID="transcript" variant="result" selectable>
            {transcript}
          </AppText>
        </FadeIn>
      )}
    </Card>
  );
}
