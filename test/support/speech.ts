import type { Device } from './device';

/** Makes the fake server answer /speak with a clip of `byteCount` bytes. */
export function serveClips(device: Device, { lexiconVersion = 'v1', byteCount = 3 } = {}): void {
  device.server.setHandler('POST /speak', () => createClipResponse(lexiconVersion, byteCount));
}

export function createClipResponse(lexiconVersion = 'v1', byteCount = 3) {
  return { data: new ArrayBuffer(byteCount), headers: { 'x-lexicon-version': lexiconVersion } };
}

export function listPlayingSounds(device: Device) {
  return device.audioOutput.sounds.filter((sound) => sound.isPlaying);
}
