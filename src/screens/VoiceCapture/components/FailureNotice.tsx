import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import type { IconName } from '../../../components/Icon';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useServices } from '../../../services/ServicesContext';
import type { RecognitionFailure } from '../../../services/speechRecognizer';
import { colors } from '../../../theme';
import type { VoiceCapture } from '../../../voice/voiceCapture';
import { styles } from '../styles/VoiceCapture.styles';

const ICONS: Record<RecognitionFailure, IconName> = {
  noSpeech: 'ear',
  denied: 'mic-off',
  unavailable: 'mic-off',
  languageUnavailable: 'language',
  network: 'cloud-offline',
  busy: 'hourglass',
  interrupted: 'pause',
  unknown: 'alert',
};

export function FailureNotice({ capture }: { capture: VoiceCapture }) {
  const { t } = useTranslation();
  const { speechRecognizer } = useServices();
  const failure = useStore(capture, (state) => state.failure);
  const title = t(`voice.failures.${failure}.title`);
  const message = t(`voice.failures.${failure}.message`, {
    language: t(`voice.recognizerLanguages.${capture.language}`),
  });
  const isDenied = failure === 'denied';
  useAnnouncement(`${title}. ${message}`);

  return (
    <>
      <EmptyState
        icon={ICONS[failure]}
        color={failure === 'noSpeech' ? colors.accentLight : colors.warning}
        title={title}
        message={message}
      />
      {isDenied && (
        <Button
          label={t('voice.openSettings')}
          icon="settings"
          onPress={() => void speechRecognizer.openSettings()}
          style={styles.separated}
        />
      )}
      <Button
        variant={isDenied ? 'text' : 'primary'}
        label={t('voice.tryAgain')}
        icon="mic"
        onPress={capture.start}
        style={!isDenied && styles.separated}
      />
    </>
  );
}
