import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { colors } from '../../../theme';
import type { VoiceCapture } from '../../../voice/voiceCapture';
import { selectRecentLevels } from '../../../voice/waveform';
import { styles } from '../styles/VoiceCapture.styles';
import { StopButton } from './StopButton';
import { Waveform } from './Waveform';

/** The latest words fit in three lines, so that the stop button does not move. */
const VISIBLE_WORD_COUNT = 12;

function selectLatestWords(transcript: string): string {
  const words = transcript.split(' ');
  return (words.length > VISIBLE_WORD_COUNT ? '… ' : '') + words.slice(-VISIBLE_WORD_COUNT).join(' ');
}

/** Announces nothing, because the recognizer would transcribe the screen reader's voice. */
export function ListeningPanel({ capture }: { capture: VoiceCapture }) {
  const { t } = useTranslation();
  const { status, levels, rawTranscript } = useStore(capture);

  return (
    <View onMagicTap={capture.stop} style={styles.panel}>
      <View style={styles.liveTranscript}>
        <AppText variant="input" color={rawTranscript ? colors.text : colors.textMuted} isCentered>
          {rawTranscript ? selectLatestWords(rawTranscript) : t(`voice.prompts.${capture.language}`)}
        </AppText>
      </View>
      <Waveform levels={selectRecentLevels(levels)} />
      <StopButton
        status={status === 'starting' || status === 'listening' ? status : 'stopping'}
        onPress={capture.stop}
      />
      <AppText variant="caption" color={colors.textMuted} isCentered>
        {t('voice.stopHint')}
      </AppText>
    </View>
  );
}
