import { i18n } from '../locales/i18n';
import type { Services } from '../services/Services';
import { createInstallSession } from '../sync/installSession';
import { createDeletionStore } from './deletionStore';
import { createDetectionStore } from './detectionStore';
import { createDialectStore } from './dialectStore';
import { createFavoritesStore } from './favoritesStore';
import { createHistoryStore } from './historyStore';
import { createMessageStore } from './messageStore';
import { createOnboardingStore } from './onboardingStore';
import { createPersistence, type Persistence } from './persistence/persistence';
import { createProgressStore } from './progressStore';
import { createSettingsStore } from './settingsStore';
import { createSpeechStore } from './speechStore';
import { createToastStore } from './toastStore';
import { createTranslationStore } from './translationStore';
import { createVoiceConsentStore } from './voiceConsentStore';
import { createVoiceFeedbackStore } from './voiceFeedbackStore';

/** Creates the state of one `<App>`. No store is global, so a new `<App>` starts from storage alone. */
export function createStores(services: Services) {
  const toast = createToastStore();
  const persistence: Persistence = createPersistence(services.storage, () =>
    toast.show({
      message: i18n.t('common.saveFailed'),
      tone: 'error',
      action: { label: i18n.t('common.retry'), onPress: () => void persistence.flush() },
    }),
  );
  const settings = createSettingsStore(persistence);
  const dialect = createDialectStore(persistence);
  const speech = createSpeechStore(services, { settings, toast });
  const translation = createTranslationStore(services, { dialect, settings, toast });
  const favorites = createFavoritesStore(persistence);
  const history = createHistoryStore(persistence, { settings, translation });
  // An exported file is a copy of the favorites, so a reset deletes it too.
  persistence.register({
    load: () => Promise.resolve(),
    reset: services.sharing.deleteSharedFiles,
    isRetainedOnReset: false,
  });

  return {
    deletions: createDeletionStore(persistence),
    detection: createDetectionStore(services, dialect),
    dialect,
    favorites,
    history,
    installSession: createInstallSession(services),
    messages: createMessageStore(persistence),
    onboarding: createOnboardingStore(persistence),
    persistence,
    progress: createProgressStore(persistence),
    settings,
    speech,
    toast,
    translation,
    voiceConsent: createVoiceConsentStore(persistence),
    voiceFeedback: createVoiceFeedbackStore(persistence, services),
  };
}

export type Stores = ReturnType<typeof createStores>;
