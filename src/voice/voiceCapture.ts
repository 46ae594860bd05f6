import { createStore } from 'zustand';

import { requestCorrection } from '../api/correction';
import { getFailureReason } from '../api/failureReason';
import type { Dialect } from '../dialect/dialects';
import type { Services } from '../services/Services';
import type { RecognitionFailure } from '../services/speechRecognizer';
import type { Stores } from '../stores/createStores';
import type { ReadonlyStore } from '../stores/readonlyStore';
import { countCodePoints, MAX_TEXT_LENGTH, truncateText } from '../text/characterLimit';
import type { Language } from '../text/languages';
import { listFixedWords } from './fixedWords';

/** Half of the server's limit for a clip. */
const MAX_RECORDING_MS = 60_000;
/** No recognizer knows Kriolu. Portuguese is the nearest, and the server respells its transcript. */
const LOCALES: Record<Language, string> = { en: 'en-US', kea: 'pt-PT' };

export type CaptureStatus =
  'consent' | 'starting' | 'listening' | 'stopping' | 'correcting' | 'result' | 'fixing' | 'failed';

interface CaptureState {
  status: CaptureStatus;
  failure: RecognitionFailure;
  levels: readonly number[];
  rawTranscript: string;
  aiTranscript: string | null;
  correctionFailure: 'offline' | 'error' | null;
  /** The best transcript, with the user's edits. */
  finalText: string;
  recordingUri: string | null;
  /** The state of the second recorder. Null if the recognizer persisted the audio. */
  recorderStatus: 'idle' | 'recording' | 'failed' | null;
}

/** The state of one opening of the capture sheet. */
export interface VoiceCapture extends ReadonlyStore<CaptureState> {
  language: Language;
  dialect: Dialect;
  /** Discards the previous attempt and listens, or asks for consent first. */
  start: () => void;
  giveConsent: () => void;
  /** Closes the microphone and keeps what it heard. */
  stop: () => void;
  startFixing: () => void;
  editText: (finalText: string) => void;
  recordAgain: () => void;
  /** Queues the feedback: a fix if `finalText` was edited, and a confirmation otherwise. */
  submit: () => Promise<void>;
  /** Closes the microphone and deletes the recording, unless it was submitted. */
  discard: () => void;
}

export const isFixEdited = ({ status, finalText, aiTranscript, rawTranscript }: CaptureState): boolean =>
  status === 'fixing' && finalText.trim() !== (aiTranscript ?? rawTranscript);

export function createVoiceCapture(services: Services, stores: Stores): VoiceCapture {
  const { audioRecorder, clipFiles, connectivity, httpClient, speechRecognizer } = services;
  const { installSession, settings, speech, voiceConsent, voiceFeedback } = stores;
  const language = stores.translation.getState().sourceLang;
  const dialect = stores.dialect.getState().current;

  function createInitialState(): CaptureState {
    const availableStatus = voiceConsent.getState().isGiven ? 'starting' : 'consent';
    return {
      status: speechRecognizer.isAvailable() ? availableStatus : 'failed',
      failure: 'unavailable',
      levels: [],
      rawTranscript: '',
      aiTranscript: null,
      correctionFailure: null,
      finalText: '',
      recordingUri: null,
      recorderStatus: null,
    };
  }

  const store = createStore(createInitialState);
  let attempt = new AbortController();
  let limitTimer: ReturnType<typeof setTimeout> | undefined;
  let stopRecorder: (() => void) | undefined;

  function update(signal: AbortSignal, changes: Partial<CaptureState>): void {
    if (!signal.aborted) store.setState(changes);
  }

  /** Replaces the recording and deletes the previous one, or deletes the new one if `signal` is aborted. */
  function replaceRecording(signal: AbortSignal, recordingUri: string | null): void {
    const unusedUri = signal.aborted ? recordingUri : store.getState().recordingUri;
    if (unusedUri) clipFiles.deleteRecording(unusedUri);
    update(signal, { recordingUri });
  }

  function stop(): void {
    clearTimeout(limitTimer);
    stopRecorder?.();
    if (store.getState().status !== 'listening') return;
    store.setState({ status: 'stopping' });
    speechRecognizer.stop();
  }

  function startLimitTimer(): void {
    clearTimeout(limitTimer);
    limitTimer = setTimeout(stop, MAX_RECORDING_MS);
  }

  function discard(): void {
    clearTimeout(limitTimer);
    stopRecorder?.();
    replaceRecording(attempt.signal, null);
    attempt.abort();
  }

  function fetchCorrection(rawTranscript: string, signal: AbortSignal): Promise<string> {
    const sendRequest = (accessToken?: string) =>
      requestCorrection(httpClient, { rawTranscript, dialect }, { signal, accessToken });
    // The request stays anonymous until the server has a fix of this install to apply.
    const hasFixes = voiceFeedback
      .getState()
      .records.some(({ verdict, synced }) => verdict === 'fixed' && synced);
    if (!hasFixes) return sendRequest();
    return installSession
      .runAuthorized(settings.getState().installId, sendRequest)
      .catch((error: unknown) => {
        // An anonymous request needs neither the install's secret nor the server's database.
        if (getFailureReason(error) === 'server') return sendRequest();
        throw error;
      });
  }

  async function correctTranscript(rawTranscript: string, signal: AbortSignal): Promise<void> {
    if (!connectivity.isOnline()) return update(signal, { correctionFailure: 'offline' });
    update(signal, { status: 'correcting' });
    try {
      const aiTranscript = truncateText(await fetchCorrection(rawTranscript, signal)).trim();
      update(signal, { aiTranscript, finalText: aiTranscript });
    } catch {
      update(signal, { correctionFailure: 'error' });
    }
  }

  async function listen(signal: AbortSignal): Promise<void> {
    if (!(await speechRecognizer.requestPermission()))
      return update(signal, { status: 'failed', failure: 'denied' });
    if (signal.aborted) return;

    const { transcript, failure, recordingUri } = await speechRecognizer.recognize({
      locale: LOCALES[language],
      contextualStrings: listFixedWords(voiceFeedback.getState().records, language),
      signal,
      onStart: () => {
        update(signal, { status: 'listening' });
        startLimitTimer();
      },
      onLevel: (level) => update(signal, { levels: [...store.getState().levels, level] }),
      onTranscript: (rawTranscript) => {
        update(signal, { rawTranscript });
        if (countCodePoints(rawTranscript) >= MAX_TEXT_LENGTH) stop();
      },
    });

    const rawTranscript = truncateText(transcript).trim();
    replaceRecording(signal, recordingUri);
    if (signal.aborted) return;
    clearTimeout(limitTimer);
    if (!rawTranscript) {
      replaceRecording(signal, null);
      return update(signal, { status: 'failed', failure: failure ?? 'noSpeech' });
    }
    update(signal, { rawTranscript, finalText: rawTranscript, recorderStatus: recordingUri ? null : 'idle' });
    if (language === 'kea') await correctTranscript(rawTranscript, signal);
    update(signal, { status: 'result' });
  }

  function start(): void {
    discard();
    speech.stop();
    const { signal } = (attempt = new AbortController());
    store.setState(createInitialState());
    if (store.getState().status !== 'starting') return;
    listen(signal).catch(() => update(signal, { status: 'failed', failure: 'unknown' }));
  }

  async function recordAgain(signal: AbortSignal): Promise<void> {
    // Created first, so that a stop while the recorder is still starting takes effect.
    const stopRequest = new Promise<void>((resolve) => (stopRecorder = resolve));
    update(signal, { recorderStatus: 'recording' });
    startLimitTimer();
    const finishRecording = await audioRecorder.startRecording();
    await stopRequest;
    replaceRecording(signal, await finishRecording());
    update(signal, { recorderStatus: 'idle' });
  }

  async function submit(): Promise<void> {
    const { rawTranscript, aiTranscript, finalText, recordingUri } = store.getState();
    // The feedback store takes over the file, so `discard` must not delete it.
    store.setState({ recordingUri: null });
    const review = { lang: language, dialect, rawTranscript, aiTranscript, finalText: finalText.trim() };
    await voiceFeedback.submit(review, recordingUri);
  }

  return {
    ...store,
    language,
    dialect,
    start,
    stop,
    submit,
    discard,
    giveConsent: () => {
      voiceConsent.update({ isGiven: true });
      start();
    },
    startFixing: () => store.setState({ status: 'fixing' }),
    editText: (finalText) => store.setState({ finalText }),
    recordAgain: () => {
      const { signal } = attempt;
      recordAgain(signal).catch(() => update(signal, { recorderStatus: 'failed' }));
    },
  };
}
