import { createStore } from 'zustand';

import { type FailureReason, getFailureReason } from '../api/failureReason';
import { type Addressee, requestTranslation, type TranslationResult } from '../api/translation';
import type { Dialect } from '../dialect/dialects';
import type { Services } from '../services/Services';
import { limitEdit, truncateText } from '../text/characterLimit';
import { getOtherLanguage, type Language } from '../text/languages';
import type { DialectStore } from './dialectStore';
import type { ReadonlyStore } from './readonlyStore';
import { createRecordIdentity } from './recordIdentity';
import type { SettingsStore } from './settingsStore';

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
  /** Replaces the input and removes the result, without sending a request. */
  fillInput: (text: string, sourceLang?: Language) => void;
  /** Translates the input, unless it is blank or the phone is offline. */
  translate: () => void;
  swapDirection: () => void;
  chooseAddressee: (addressee: Addressee) => void;
  /** Shows a stored translation without sending a request. */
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

export function createTranslationStore(
  { httpClient, connectivity }: Services,
  { dialect, settings }: { dialect: DialectStore; settings: SettingsStore },
): TranslationStore {
  const getDefaultLanguage = () => (settings.getState().defaultDirection === 'en-kea' ? 'en' : 'kea');
  const store = createStore<TranslationState>(() => ({
    inputText: '',
    sourceLang: getDefaultLanguage(),
    addressee: 'informal',
    current: null,
  }));
  let activeRequest: AbortController | undefined;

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

  function fillInput(text: string, sourceLang = store.getState().sourceLang): void {
    activeRequest?.abort();
    store.setState({ inputText: truncateText(text), sourceLang, current: null });
  }

  function swapDirection(): void {
    const { inputText, sourceLang, current } = store.getState();
    // The result replaces the input only if it translates that input, so that no typed text is lost.
    const hasResult = current?.status === 'done' && current.sourceText === inputText.trim();
    fillInput(hasResult ? current.targetText : inputText, getOtherLanguage(sourceLang));
    if (hasResult) translate();
  }

  dialect.subscribe((state, previousState) => {
    if (state.current !== previousState.current) translateCurrentAgain();
  });
  settings.subscribe((state, previousState) => {
    if (state.defaultDirection !== previousState.defaultDirection && !store.getState().inputText) {
      fillInput('', getDefaultLanguage());
    }
  });

  return {
    ...store,
    fillInput,
    translate,
    swapDirection,
    editInput: (text) => {
      if (text) store.setState({ inputText: limitEdit(store.getState().inputText, text) });
      else fillInput('');
    },
    chooseAddressee: (addressee) => {
      store.setState({ addressee });
      translateCurrentAgain();
    },
    reopen: (stored) => {
      fillInput(stored.sourceText, stored.sourceLang);
      store.setState({ current: { ...EMPTY_RESULT, ...stored, ...createRecordIdentity(), status: 'done' } });
    },
    onSettled: (listener) =>
      store.subscribe(({ current }, { current: previous }) => {
        if (current && current !== previous && current.id === previous?.id) listener(current);
      }),
  };
}
