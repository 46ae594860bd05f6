import { createStore } from 'zustand';

import { requestSpeech, type SpeechRequest } from '../api/speech';
import { i18n } from '../locales/i18n';
import type { PlaybackOptions } from '../services/audioOutput';
import type { Services } from '../services/Services';
import { createClipCache, createClipKey } from '../speech/clipCache';
import { findPortugueseVoice, respellForPortuguese } from '../speech/portugueseVoice';
import type { Language } from '../text/languages';
import type { ReadonlyStore } from './readonlyStore';
import type { SettingsStore } from './settingsStore';
import type { ToastStore } from './toastStore';

export interface Utterance extends SpeechRequest {
  language: Language;
}

interface SpeechState {
  /** The id passed to `play`, or null when nothing is loading or playing. */
  activeId: string | null;
  status: 'loading' | 'playing';
}

export interface SpeechStore extends ReadonlyStore<SpeechState> {
  /** Stops whatever is loading or playing, then reads `utterance` aloud. It never rejects. */
  play: (id: string, utterance: Utterance) => Promise<void>;
  stop: () => void;
  /** Stops playback and deletes the cached clips. */
  clearCache: () => void;
}

export function createSpeechStore(
  { audioOutput, connectivity, httpClient, speechFiles }: Services,
  { settings, toast }: { settings: SettingsStore; toast: ToastStore },
): SpeechStore {
  const store = createStore<SpeechState>(() => ({ activeId: null, status: 'loading' }));
  const cache = createClipCache(speechFiles);
  let activePlayback: AbortController | undefined;

  function stop(): void {
    activePlayback?.abort();
    activePlayback = undefined;
    store.setState({ activeId: null });
  }

  function showFailure(reason: 'noPortugueseVoice' | 'failed'): void {
    toast.show({
      message: i18n.t(`speech.${reason}`),
      tone: 'error',
      action: { label: i18n.t('common.close'), onPress: toast.dismiss },
    });
  }

  /** Resolves to whether a clip was available, from the cache or the server. */
  async function playClip(request: SpeechRequest, options: PlaybackOptions): Promise<boolean> {
    const key = await createClipKey(request);
    let uri = cache.findClipUri(key);
    if (!uri && connectivity.isOnline()) {
      uri = cache.storeClip(key, await requestSpeech(httpClient, request, options.signal));
    }
    if (!uri || options.signal.aborted) return false;
    store.setState({ status: 'playing' });
    try {
      await audioOutput.playFile(uri, options);
      return true;
    } catch {
      cache.deleteClip(key);
      return false;
    }
  }

  async function speakKriolu(request: SpeechRequest, options: PlaybackOptions): Promise<void> {
    if (await playClip(request, options).catch(() => false)) return;
    const voice = findPortugueseVoice(await audioOutput.listVoices())?.identifier;
    if (options.signal.aborted) return;
    if (!voice) return showFailure('noPortugueseVoice');
    store.setState({ status: 'playing' });
    await audioOutput.speakText(respellForPortuguese(request.text), { ...options, language: 'pt', voice });
  }

  async function play(id: string, { text, language, dialect }: Utterance): Promise<void> {
    stop();
    const { signal } = (activePlayback = new AbortController());
    const options = { rate: settings.getState().speechRate, signal };
    store.setState({ activeId: id, status: language === 'en' ? 'playing' : 'loading' });
    try {
      if (language === 'en') await audioOutput.speakText(text, { ...options, language });
      else await speakKriolu({ text: text.trim(), dialect }, options);
    } catch {
      if (!signal.aborted) showFailure('failed');
    }
    if (!signal.aborted) stop();
  }

  return {
    ...store,
    play,
    stop,
    clearCache: () => {
      stop();
      cache.clear();
    },
  };
}
