import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '../../../components/Banner';
import type { VoiceCapture } from '../../../voice/voiceCapture';

const APPEARANCES = {
  idle: { tone: 'info', icon: 'mic' },
  // A warning or an error would be announced, and the screen reader's voice would be recorded.
  recording: { tone: 'info', icon: 'radio-button-on' },
  recorded: { tone: 'success' },
  failed: { tone: 'error' },
} as const;

/** Offers to record the phrase again if the recognizer could not persist it. */
export function RecorderBanner({ capture }: { capture: VoiceCapture }) {
  const { t } = useTranslation();
  const { recorderStatus, recordingUri } = useStore(capture);
  if (recorderStatus === null) return null;

  const state = recorderStatus === 'idle' && recordingUri ? 'recorded' : recorderStatus;
  return (
    <Banner
      {...APPEARANCES[state]}
      message={t(`voice.recorder.${state}.message`)}
      action={{
        label: t(`voice.recorder.${state}.action`),
        onPress: state === 'recording' ? capture.stop : capture.recordAgain,
      }}
    />
  );
}
