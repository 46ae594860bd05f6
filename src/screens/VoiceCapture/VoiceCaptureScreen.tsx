import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Sheet } from '../../components/Sheet';
import { useLanguageLabel } from '../../hooks/useLanguageLabel';
import { ConsentNotice } from './components/ConsentNotice';
import { FailureNotice } from './components/FailureNotice';
import { FixForm } from './components/FixForm';
import { ListeningPanel } from './components/ListeningPanel';
import { ResultPanel } from './components/ResultPanel';
import { useCaptureActions } from './hooks/useCaptureActions';
import { useVoiceCapture } from './hooks/useVoiceCapture';

export function VoiceCaptureScreen() {
  const { t } = useTranslation();
  const capture = useVoiceCapture();
  const { dialog, ...actions } = useCaptureActions(capture);
  const status = useStore(capture, (state) => state.status);
  const languageLabel = useLanguageLabel(capture.language, capture.dialect);

  function renderPanel() {
    switch (status) {
      case 'consent':
        return <ConsentNotice onAccept={capture.giveConsent} />;
      case 'starting':
      case 'listening':
      case 'stopping':
        return <ListeningPanel capture={capture} />;
      case 'correcting':
      case 'result':
        return <ResultPanel capture={capture} actions={actions} />;
      case 'fixing':
        return <FixForm capture={capture} actions={actions} />;
      case 'failed':
        return <FailureNotice capture={capture} />;
    }
  }

  return (
    <Sheet title={t(`voice.titles.${status}`)} subtitle={languageLabel}>
      {renderPanel()}
      {dialog}
    </Sheet>
  );
}
