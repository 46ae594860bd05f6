import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { isSubmittable, TextArea } from '../../../components/TextArea';
import { MAX_TEXT_LENGTH } from '../../../text/characterLimit';
import { colors } from '../../../theme';
import type { VoiceCapture } from '../../../voice/voiceCapture';
import type { CaptureActions } from '../hooks/useCaptureActions';
import { styles } from '../styles/VoiceCapture.styles';
import { RecorderBanner } from './RecorderBanner';

export function FixForm({ capture, actions }: { capture: VoiceCapture; actions: CaptureActions }) {
  const { t } = useTranslation();
  const { finalText, recordingUri, recorderStatus } = useStore(capture);
  const isValid = isSubmittable(finalText, MAX_TEXT_LENGTH);
  // Autocorrect would turn Kriolu into English or Portuguese.
  const isEnglish = capture.language === 'en';

  return (
    <>
      <TextArea
        label={t('voice.fix.label')}
        limit={MAX_TEXT_LENGTH}
        autoFocus
        autoCorrect={isEnglish}
        spellCheck={isEnglish}
        value={finalText}
        onChangeText={capture.editText}
        style={styles.fixInput}
      />
      <RecorderBanner capture={capture} />
      <Button
        icon="checkmark"
        label={t('voice.fix.submit')}
        disabled={!isValid || recorderStatus === 'recording'}
        onPress={actions.submitReview}
      />
      <View>
        <AppText variant="caption" color={colors.textMuted} isCentered>
          {t(recordingUri ? 'voice.fix.privacyWithAudio' : 'voice.fix.privacy')}
        </AppText>
        <Button
          variant="text"
          label={t('voice.acceptPrivately')}
          disabled={!isValid}
          onPress={actions.acceptPrivately}
        />
      </View>
    </>
  );
}
