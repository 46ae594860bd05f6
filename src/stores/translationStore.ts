import { createStore } from 'zustand';

import { type FailureReason, getFailureReason } from '../api/failureReason';
import { type Addressee, requestTranslation, type TranslationResult } from '../api/translation';
import type { Dialect } from '../dialect/dialects';
import { i18n } from '../locales/i18n';
import type { Services } from '../services/Services';
import { limitEdit, truncateText } from '../text/characterLimit';
import { getOtherLanguage, type Language } from '../text/languages';
import type { DialectStore } from './dialectStore';
import type { ReadonlyStore } from './readonlyStore';
import { createRecordIdentity } from './recordIdentity';
import type { SettingsStore } from './settingsStore';
import type { ToastStore } from './toastStore';

/** A request together with its own result, whatever the input holds by now. */
export interface Translation extends TranslationResult {
  id: string;
  createdAt: string;
  sourceText: string;
  sourceLang: Language;
  dialect: Dialect;
  status: 'pending' | 'done' | 'failed';
  failureReason?: FailureReason;
}

interface TranslationState {
  inputText: string;
  sourceLang: Language;
  addressee: Addressee;
  current: Translation | null;
}

export interface TranslationStore extends ReadonlyStore<TranslationState> {
  /** Applies the user's edit within the character limit. An empty input removes the result. */
  editInput: (text: string) => void;
  /** Replaces the input and removes the result, without a request. Offers Undo if that loses typed text. */
  fillInput: (text: string, sourceLang?: Language) => void;
  clearInput: () => void;
  /** Translates the input, unless it is blank or the phone is offline. */
  translate: () => void;
  swapDirection: () => void;
  chooseAddressee: (addressee: Addressee) => void;
  /** Fills the input with a stored translation and shows its result, without a request. */
  reopen: (stored: Pick<Translation, 'sourceText' | 'sourceLang' | 'targetText' | 'dialect'>) => void;
  /** Calls `listener` when a request succeeds or fails, and returns the function that unsubscribes it. */
  onSettled: (listener: (translation: Translation) => void) => () => void;
}

const EMPTY_RESULT: TranslationResult = {
  targetText: '',
  glosses: [],
  guessedWords: [],
  unknownWords: [],
  hasAddressee: false,
};

function isInputTranslated({ inputText, current }: TranslationState): boolean {
  return current?.status === 'done' && current.sourceText === inputText.trim();
}

export function createTranslationStore(
  { httpClient, connectivity }: Services,
  { dialect, settings, toast }: { dialect: DialectStore; settings: SettingsStore; toast: ToastStore },
): TranslationStore {
  const getDefaultLanguage = () => (settings.getState().defaultDirection === 'en-kea' ? 'en' : 'kea');
  const store = createStore<TranslationState>(() => ({
    inputText: '',
    sourceLang: getDefaultLanguage(),
    addressee: 'informal',
    current: null,
  }));
  let activeRequest: AbortController | undefined;
  let reopenedId: string | undefined;

  async function translateText(sourceText: string): Promise<void> {
    if (!sourceText || !connectivity.isOnline()) return;
    activeRequest?.abort();
    const { signal } = (activeRequest = new AbortController());
    const { sourceLang, addressee, current } = store.getState();
    const pending: Translation = {
      ...createRecordIdentity(),
      ...EMPTY_RESULT,
      // Keeps the addressee control on screen while the same text is translated again.
      hasAddressee: current?.sourceText === sourceText && current.hasAddressee,
      sourceText,
      sourceLang,
      dialect: dialect.getState().current,
      status: 'pending',
    };
    store.setState({ current: pending });

    const request = { text: sourceText, sourceLang, dialect: pending.dialect, addressee };
    const settled = await requestTranslation(httpClient, request, signal).then(
      (result): Translation => ({ ...pending, ...result, status: 'done' }),
      (error): Translation => ({ ...pending, status: 'failed', failureReason: getFailureReason(error) }),
    );
    if (!signal.aborted) store.setState({ current: settled });
  }

  const translate = () => void translateText(store.getState().inputText.trim());
  const translateCurrentAgain = () => void translateText(store.getState().current?.sourceText ?? '');

  function setInput(text: string, sourceLang = store.getState().sourceLang): void {
    activeRequest?.abort();
    store.setState({ inputText: truncateText(text), sourceLang, current: null });
  }

  function fillInput(text: string, sourceLang?: Language): void {
    const previous = store.getState();
    setInput(text, sourceLang);
    // History or Favorites can bring such an input back.
    const isStored =
      isInputTranslated(previous) &&
      (settings.getState().historyEnabled || previous.current?.id === reopenedId);
    if (isStored || ['', text].includes(previous.inputText.trim())) return;
    toast.show({
      message: i18n.t('translate.replaced'),
      action: {
        label: i18n.t('common.undo'),
        onPress: () => setInput(previous.inputText, previous.sourceLang),
      },
    });
  }

  function swapDirection(): void {
    const state = store.getState();
    // The result replaces the input only if it translates that input, so that no typed text is lost.
    const resultText = isInputTranslated(state) ? state.current?.targetText : undefined;
    setInput(resultText ?? state.inputText, getOtherLanguage(state.sourceLang));
    if (resultText) translate();
  }

  dialect.subscribe((state, previousState) => {
    if (state.current !== previousState.current) translateCurrentAgain();
  });
  settings.subscribe((state, previousState) => {
    if (state.defaultDirection !== previousState.defaultDirection && !store.getState().inputText) {
      setInput('', getDefaultLanguage());
    }
  });

  return {
    ...store,
    fillInput,
    clearInput: () => setInput(''),
    translate,
    swapDirection,
    editInput: (text) => {
      if (text) store.setState({ inputText: limitEdit(store.getState().inputText, text) });
      else setInput('');
    },
    chooseAddressee: (addressee) => {
      store.setState({ addressee });
      translateCurrentAgain();
    },
    reopen: (stored) => {
      fillInput(stored.sourceText, stored.sourceLang);
      const current: Translation = { ...EMPTY_RESULT, ...stored, ...createRecordIdentity(), status: 'done' };
      reopenedId = current.id;
      store.setState({ current });
    },
    onSettled: (listener) =>
      store.subscribe(({ current }, { current: previous }) => {
        if (current && current !== previous && current.id === previous?.id) listener(current);
      }),
  };
}
