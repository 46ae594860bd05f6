import { AudioModule } from 'expo-audio';
import { File } from 'expo-file-system';
import { AFTER_FIRST_UNLOCK, setItemAsync } from 'expo-secure-store';

import { deviceAudioRecorder } from '../../src/services/audioRecorder';
import { createRecordingDirectory, deviceClipFiles } from '../../src/services/clipFiles';
import { deviceSecureStorage } from '../../src/services/secureStorage';
import { createServerEvents } from '../../src/services/serverEvents';
import { createInstallSession } from '../../src/sync/installSession';
import { createInstalledDevice, INSTALL_ID } from '../support/installApi';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 1,
  getItemAsync: jest.fn(async () => null),
  setItemAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: {
    HIGH_QUALITY: { extension: '.m4a', ios: { outputFormat: 'aac' }, android: { outputFormat: 'mpeg4' } },
  },
  setAudioModeAsync: jest.fn(),
}));

function createRecording(name: string): File {
  const file = new File(createRecordingDirectory(), name);
  file.create();
  return file;
}

function mockRecorder() {
  const recorder = {
    uri: 'file:///second.m4a',
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
    release: jest.fn(),
  };
  AudioModule.AudioRecorder.mockImplementation(() => recorder);
  return recorder;
}

test('a retained recording moves from the cache to documents, under a relative key', async () => {
  const recording = createRecording('moved.wav');
  const audioKey = await deviceClipFiles.retainRecording(recording.uri);
  expect(audioKey).toBe('moved.wav');
  expect(recording.exists).toBe(false);
  expect(deviceClipFiles.getUploadPart(audioKey).uri).toMatch(/\/document\/clips\/moved\.wav$/);
});

test('deleting a clip twice is safe, and leaves no upload part', async () => {
  const audioKey = await deviceClipFiles.retainRecording(createRecording('deleted.wav').uri);
  deviceClipFiles.deleteClip(audioKey);
  deviceClipFiles.deleteClip(audioKey);
  expect(deviceClipFiles.getUploadPart(audioKey)).toBeNull();
});

test('deleteAllExcept keeps only the listed clips', async () => {
  const recording = createRecording('abandoned.wav');
  const keptKey = await deviceClipFiles.retainRecording(createRecording('kept.wav').uri);
  const unusedKey = await deviceClipFiles.retainRecording(createRecording('unused.wav').uri);
  deviceClipFiles.deleteAllExcept([keptKey]);
  expect(recording.exists).toBe(false);
  expect(deviceClipFiles.getUploadPart(unusedKey)).toBeNull();
  expect(deviceClipFiles.getUploadPart(keptKey)).not.toBeNull();
});

test('the recorder gets the platform’s format, yields its file and is released', async () => {
  const recorder = mockRecorder();
  const finishRecording = await deviceAudioRecorder.startRecording();
  expect(AudioModule.AudioRecorder.mock.lastCall[0]).toEqual({
    extension: '.m4a',
    numberOfChannels: 1,
    outputFormat: process.env.EXPO_OS === 'ios' ? 'aac' : 'mpeg4',
  });
  expect(recorder.record).toHaveBeenCalled();
  expect(await finishRecording()).toBe(recorder.uri);
  expect(recorder.release).toHaveBeenCalled();
});

test('a recorder that cannot prepare is released', async () => {
  const recorder = mockRecorder();
  recorder.prepareToRecordAsync.mockRejectedValue(new Error('The microphone is in use.'));
  await expect(deviceAudioRecorder.startRecording()).rejects.toThrow('in use');
  expect(recorder.release).toHaveBeenCalled();
});

test('concurrent requests store one secret, under a key that SecureStore accepts', async () => {
  const session = createInstallSession({ ...createInstalledDevice(), secureStorage: deviceSecureStorage });
  await Promise.all([1, 2].map(() => session.runAuthorized(INSTALL_ID, async () => undefined)));
  expect(setItemAsync.mock.calls).toEqual([
    [expect.stringMatching(/^[\w.-]+$/), expect.any(String), { keychainAccessible: AFTER_FIRST_UNLOCK }],
  ]);
});

test('the socket carries the token as a subprotocol, and reports opening and each event', () => {
  const socket = { close: jest.fn() };
  const WebSocketMock = jest.fn(() => socket);
  globalThis.WebSocket = WebSocketMock;
  const onChange = jest.fn();

  const closeSocket = createServerEvents('https://api.test/').subscribe('token', onChange);
  socket.onopen();
  socket.onmessage({ data: '{"type":"deletion.completed"}' });
  closeSocket();

  expect(WebSocketMock).toHaveBeenCalledWith('wss://api.test/events', ['bearer', 'token']);
  expect(onChange).toHaveBeenCalledTimes(2);
  expect(socket.close).toHaveBeenCalled();
});
