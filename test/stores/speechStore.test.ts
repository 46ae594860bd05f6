import { MAX_CACHE_BYTES } from '../../src/speech/clipCache';
import { createDevice, loadStores } from '../support/device';
import { failWithNetworkError, respondNever } from '../support/fakeServer';
import { serveClips } from '../support/speech';

const CLIP = { content: expect.stringMatching(/^data:audio/) };
const DEVICE_VOICE = { content: 'caza', language: 'pt' };

const flushPromises = () => new Promise(setImmediate);

async function setUp(storedData = {}) {
  const device = createDevice(storedData);
  const stores = await loadStores(device);
  serveClips(device);
  return {
    ...stores,
    device,
    sounds: device.audioOutput.sounds,
    listRequestedTexts: () => device.server.getBodies('POST /speak').map(({ text }) => text),
    play: async (text = 'kaza', dialect = 'santiago') => {
      void stores.speech.play(text, { text, language: 'kea', dialect });
      await flushPromises();
    },
  };
}

test('a cached clip plays offline', async () => {
  const { device, play, sounds } = await setUp();
  await play();
  device.connectivity.setOnline(false);
  await play();
  expect(sounds).toMatchObject([CLIP, CLIP]);
});

test('a clip is requested once for each text and dialect', async () => {
  const { play, listRequestedTexts } = await setUp();
  await play('kaza', 'santiago');
  await play('kaza', 'fogo');
  await play('kaza', 'santiago');
  expect(listRequestedTexts()).toEqual(['kaza', 'kaza']);
});

test('a new lexicon version drops the earlier clips', async () => {
  const { device, play, listRequestedTexts } = await setUp();
  await play('kaza');
  serveClips(device, { lexiconVersion: 'v2' });
  await play('pon');
  await play('kaza');
  expect(listRequestedTexts()).toEqual(['kaza', 'pon', 'kaza']);
});

test('a full cache drops its oldest clip', async () => {
  const { device, play, listRequestedTexts } = await setUp();
  serveClips(device, { byteCount: MAX_CACHE_BYTES / 2 });
  for (const text of ['un', 'dos', 'tres', 'dos', 'un']) await play(text);
  expect(listRequestedTexts()).toEqual(['un', 'dos', 'tres', 'un']);
});

test.each([
  ['a server error', () => ({ status: 500 })],
  ['a network error', failWithNetworkError],
  ["a captive portal's page", () => ({ data: '<html>' })],
])('after %s the device speaks, and nothing is cached', async (_name, handler) => {
  const { device, play, sounds } = await setUp();
  device.server.setHandler('POST /speak', handler);
  await play();
  expect(sounds).toMatchObject([DEVICE_VOICE]);
  expect(device.speechFiles.listFiles()).toEqual([]);
});

test('the device speaks when the server has not answered in 4 seconds', async () => {
  const { device, play, sounds } = await setUp();
  device.server.setHandler('POST /speak', respondNever);
  jest.useFakeTimers();
  await play();
  await jest.advanceTimersByTimeAsync(4000);
  expect(sounds).toMatchObject([DEVICE_VOICE]);
});

test('the device speaks when the clip cannot be written', async () => {
  const { device, play, sounds } = await setUp();
  jest.spyOn(device.speechFiles, 'writeFile').mockImplementation(() => {
    throw new Error('No space left.');
  });
  await play();
  expect(sounds).toMatchObject([DEVICE_VOICE]);
});

test('an unplayable clip is deleted, and the device speaks', async () => {
  const { device, play, sounds } = await setUp();
  await play();
  sounds[0].fail();
  await flushPromises();
  expect(sounds).toMatchObject([CLIP, DEVICE_VOICE]);
  expect(device.speechFiles.listFiles()).toEqual([]);
});

test("a failure of the device's engine is reported", async () => {
  const { device, play, sounds, toast, speech } = await setUp();
  device.connectivity.setOnline(false);
  await play();
  sounds[0].fail();
  await flushPromises();
  expect(toast.getState().current.message).toMatch(/^Couldn’t read this aloud/);
  expect(speech.getState().activeId).toBeNull();
});

test.each([true, false])('the chosen speed applies when isOnline is %s', async (isOnline) => {
  const { device, play, sounds, settings } = await setUp();
  device.connectivity.setOnline(isOnline);
  settings.update({ speechRate: 0.75 });
  await play();
  expect(sounds).toMatchObject([{ rate: 0.75 }]);
});

test('clearCache leaves no clip, not even one that was loading', async () => {
  const { device, play, speech } = await setUp();
  await play('kaza');
  const loading = play('pon');
  speech.clearCache();
  await loading;
  expect(device.speechFiles.listFiles()).toEqual([]);
});
