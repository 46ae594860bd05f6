import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useHasLargeFont } from '../../../hooks/useHasLargeFont';
import { colors } from '../../../theme';
import type { VoiceCapture } from '../../../voice/voiceCapture';
import { summarizeLevels } from '../../../voice/waveform';
import type { CaptureActions } from '../hooks/useCaptureActions';
import { styles } from '../styles/VoiceCapture.styles';
import { BestTranscriptCard, RawTranscriptCard } from './TranscriptCards';
import { Waveform } from './Waveform';

/** In a shorter window, the waveform would push the buttons out of view. */
const MIN_HEIGHT_FOR_WAVEFORM = 700;

export function ResultPanel({ capture, actions }: { capture: VoiceCapture; actions: CaptureActions }) {
  const { t } = useTranslation();
  const { status, levels, rawTranscript, aiTranscript, finalText, correctionFailure } = useStore(capture);
  const { height, fontScale } = useWindowDimensions();
  const hasLargeFont = useHasLargeFont();
  const isCorrecting = status === 'correcting';
  const isCorrected = isCorrecting || aiTranscript !== null;
  const buttonStyle = !hasLargeFont && styles.rowButton;

  return (
    <>
      {height / fontScale >= MIN_HEIGHT_FOR_WAVEFORM && <Waveform levels={summarizeLevels(levels)} />}
      {isCorrected && <RawTranscriptCard transcript={rawTranscript} />}
      <BestTranscriptCard transcript={isCorrecting ? null : finalText} isCorrected={isCorrected} />
      {correctionFailure && (
        <Banner
          tone="warning"
          icon={correctionFailure === 'offline' ? 'cloud-offline' : undefined}
          message={t(`voice.correctionFailures.${correctionFailure}`)}
        />
      )}
      <View style={[styles.panel, !hasLargeFont && styles.buttonRow]}>
        <Button
          variant="secondary"
          icon="create-outline"
          label={t('voice.fix.start')}
          disabled={isCorrecting}
          onPress={capture.startFixing}
          style={buttonStyle}
        />
        <Button
          icon="checkmark"
          label={t('voice.correct')}
          disabled={isCorrecting}
          onPress={actions.submitReview}
          style={buttonStyle}
        />
      </View>
      <View>
        <AppText variant="caption" color={colors.textMuted} isCentered>
          {t('voice.privacy')}
        </AppText>
        <View style={styles.links}>
          <Button variant="text" label={t('voice.speakAgain')} onPress={capture.start} />
          <Button variant="text" label={t('voice.acceptPrivately')} onPress={actions.acceptPrivately} />
        </View>
      </View>
    </>
  );
}
