import { createDevice, loadStores } from '../support/device';
import { createTranslationResponse, failWithNetworkError, respondWithEcho } from '../support/fakeServer';

const ROUTE = 'POST /translate';
const flushPromises = () => new Promise((resolve) => setTimeout(resolve));

async function createFixture() {
  const device = createDevice();
  const { translation, dialect, settings, toast } = await loadStores(device);
  const translateText = (text: string) => {
    translation.editInput(text);
    translation.translate();
    return flushPromises();
  };
  return { ...device, translation, dialect, settings, toast, translateText };
}

test('a slow request is cancelled by a newer one and never replaces its result', async () => {
  const { server, translation, translateText } = await createFixture();
  let resolveSlowRequest;
  server.setHandler(ROUTE, () => new Promise((resolve) => (resolveSlowRequest = resolve)));
  await translateText('fish and rice');
  server.setHandler(ROUTE, respondWithEcho);

  await translateText('fish');
  resolveSlowRequest(createTranslationResponse('pexi ku aros'));
  await flushPromises();

  expect(server.requests[0].config.signal.aborted).toBe(true);
  expect(translation.getState().current).toMatchObject({ sourceText: 'fish', targetText: '[santiago] fish' });
});

test.each([
  ['server', () => ({ status: 500 })],
  ['server', () => ({ status: 400 })],
  ['server', () => ({ data: '<html>Sign in to the Wi-Fi</html>' })],
  ['throttled', () => ({ status: 429 })],
  ['unreachable', failWithNetworkError],
])('a refused request fails with the reason %s (case %#)', async (failureReason, handler) => {
  const { server, translation, translateText } = await createFixture();
  server.setHandler(ROUTE, handler);
  await translateText('fish');
  expect(translation.getState().current).toMatchObject({ status: 'failed', failureReason });
});

test('blank input sends no request', async () => {
  const { server, translateText } = await createFixture();
  await translateText(' \n\u00a0');
  expect(server.requests).toEqual([]);
});

test('a swap carries the result into the input and translates it back', async () => {
  const { server, translation, translateText } = await createFixture();
  await translateText('fish');
  translation.swapDirection();
  await flushPromises();
  expect(translation.getState().inputText).toBe('[santiago] fish');
  expect(server.getBodies(ROUTE)[1]).toMatchObject({ text: '[santiago] fish', sourceLang: 'kea' });
});

test('a swap after a server error keeps the input', async () => {
  const { server, translation, translateText } = await createFixture();
  server.setHandler(ROUTE, () => ({ status: 500 }));
  await translateText('fish');
  translation.swapDirection();
  expect(translation.getState()).toMatchObject({ inputText: 'fish', sourceLang: 'kea', current: null });
});

test('a swap keeps text that was typed after the result', async () => {
  const { translation, translateText } = await createFixture();
  await translateText('fish');
  translation.editInput('fish and rice');
  translation.swapDirection();
  expect(translation.getState().inputText).toBe('fish and rice');
});

test('a dialect change without output sends no request', async () => {
  const { server, translation, dialect } = await createFixture();
  translation.editInput('fish');
  dialect.chooseDialect('fogo');
  await flushPromises();
  expect(server.requests).toEqual([]);
});

test('choosing the current dialect again sends no request', async () => {
  const { server, dialect, translateText } = await createFixture();
  await translateText('fish');
  dialect.chooseDialect('santiago');
  await flushPromises();
  expect(server.requests).toHaveLength(1);
});

test('a dialect change while offline keeps the result under its own dialect', async () => {
  const { connectivity, translation, dialect, translateText } = await createFixture();
  await translateText('fish');
  connectivity.setOnline(false);
  dialect.chooseDialect('fogo');
  expect(translation.getState().current).toMatchObject({ status: 'done', dialect: 'santiago' });
});

test('a stored translation reopens without a request', async () => {
  const { server, translation } = await createFixture();
  translation.reopen({ sourceText: 'pexi', sourceLang: 'kea', targetText: 'fish', dialect: 'fogo' });
  await flushPromises();
  expect(translation.getState()).toMatchObject({
    inputText: 'pexi',
    current: { targetText: 'fish', status: 'done' },
  });
  expect(server.requests).toEqual([]);
});

test('onSettled reports a request once, and no reopened translation', async () => {
  const { translation, translateText } = await createFixture();
  const listener = jest.fn();
  translation.onSettled(listener);
  await translateText('fish');
  translation.reopen({ sourceText: 'rice', sourceLang: 'en', targetText: 'aros', dialect: 'fogo' });
  expect(listener.mock.calls).toMatchObject([[{ sourceText: 'fish', status: 'done' }]]);
});

describe('replacing the input', () => {
  const STORED = { sourceText: 'pexi', sourceLang: 'kea', targetText: 'fish', dialect: 'fogo' };

  test.each([
    ['reopen', [STORED]],
    ['fillInput', ['pexi', 'kea']],
  ])('typed text that %s replaces comes back with Undo, in its language', async (action, parameters) => {
    const { translation, toast } = await createFixture();
    translation.editInput('Dear grandmother');
    translation[action](...parameters);

    toast.getState().current.action.onPress();

    expect(translation.getState()).toMatchObject({ inputText: 'Dear grandmother', sourceLang: 'en' });
  });

  test.each([
    [true, false],
    [false, true],
  ])(
    'with historyEnabled %s, Undo for a translated input is offered: %s',
    async (historyEnabled, expected) => {
      const { translation, settings, toast, translateText } = await createFixture();
      settings.update({ historyEnabled });
      await translateText('rice');

      translation.reopen(STORED);

      expect(toast.getState().current !== null).toBe(expected);
    },
  );

  test('a second reopening keeps the Undo of the typed text', async () => {
    const { translation, settings, toast } = await createFixture();
    settings.update({ historyEnabled: false });
    translation.editInput('Dear grandmother');
    translation.reopen(STORED);
    translation.reopen({ ...STORED, sourceText: 'aros' });

    toast.getState().current.action.onPress();

    expect(translation.getState().inputText).toBe('Dear grandmother');
  });

  test('a blank input needs no Undo', async () => {
    const { translation, toast } = await createFixture();
    translation.editInput(' ');
    translation.reopen(STORED);
    expect(toast.getState().current).toBeNull();
  });
});
