import fc from 'fast-check';

import { createMessage } from '../../src/stores/messageStore';
import { failWithNetworkError } from '../support/fakeServer';
import {
  createErrorResponse,
  createInstalledDevice,
  getFeedbackUploads,
  INSTALL_ID,
} from '../support/installApi';
import { advanceTime, launchSync } from '../support/sync';

const HOUR_MS = 3_600_000;
const FIX = { lang: 'kea', dialect: 'fogo', rawTranscript: 'casa', aiTranscript: null, finalText: 'kaza' };

async function setUp() {
  const device = createInstalledDevice();
  const stores = await launchSync(device);
  return {
    device,
    stores,
    server: device.server,
    getSentTexts: () => device.server.getBodies('POST /messages').map(({ text }) => text),
    queueMessage: (text) => {
      stores.messages.put(createMessage({ kind: 'feedback' }, text));
      return advanceTime(1);
    },
    queueFix: async () => {
      await stores.voiceFeedback.submit(FIX, device.clipFiles.createRecording());
      await advanceTime();
    },
  };
}

test('an install with nothing to send never registers', async () => {
  const { server } = await setUp();
  await advanceTime(HOUR_MS);
  expect(server.requests).toEqual([]);
});

test('the secret is kept in secure storage only, and is the same after a restart', async () => {
  const { device, server, queueMessage } = await setUp();
  await queueMessage('first');
  (await launchSync(device)).messages.put(createMessage({ kind: 'feedback' }, 'second'));
  await advanceTime();

  const [secret] = device.secureStorage.items.values();
  expect(secret).toMatch(/^[0-9a-f]{64}$/);
  expect(server.getBodies('POST /installs')).toEqual(Array(2).fill({ installId: INSTALL_ID, secret }));
  expect([...device.storage.rows.values()].join()).not.toContain(secret);
});

test('an expired token is replaced without waiting for the backoff', async () => {
  const { server, stores, queueMessage } = await setUp();
  const tokens = ['expired', 'valid'];
  server.setHandler('POST /installs', () => ({ data: { accessToken: tokens.shift() } }));
  server.setHandler('POST /messages', ({ config }) =>
    config.headers.Authorization === 'Bearer valid'
      ? { status: 201 }
      : createErrorResponse(401, 'token_not_valid'),
  );
  await queueMessage('hello');
  expect(stores.messages.getState().records).toEqual([]);
});

test('records queued offline are sent oldest first after a restart', async () => {
  const { device, queueMessage, getSentTexts } = await setUp();
  device.connectivity.setOnline(false);
  await queueMessage('first');
  await queueMessage('second');
  await launchSync(device);
  expect(getSentTexts()).toEqual([]);

  device.connectivity.setOnline(true);
  await advanceTime();
  expect(getSentTexts()).toEqual(['first', 'second']);
});

test('a record in flight is not sent again when the network flaps', async () => {
  const { device, server, queueMessage, getSentTexts } = await setUp();
  server.setHandler(
    'POST /messages',
    () => new Promise((resolve) => setTimeout(resolve, 1000, { status: 201 })),
  );
  await queueMessage('hello');
  device.connectivity.setOnline(false);
  device.connectivity.setOnline(true);
  await advanceTime(HOUR_MS);
  await launchSync(device);
  expect(getSentTexts()).toEqual(['hello']);
});

test.each([
  ['a network error', failWithNetworkError],
  ['status 500', () => createErrorResponse(500, 'error')],
  ['a captive portal’s page', () => ({ status: 200, data: '<html>Sign in</html>' })],
  ['a proxy’s 404', () => ({ status: 404, data: 'Not found' })],
])('after %s the record stays queued and is retried', async (_, handler) => {
  const { server, stores, queueMessage } = await setUp();
  server.setHandler('POST /messages', handler);
  await queueMessage('hello');
  expect(stores.messages.getState().records).toMatchObject([{ isRefused: false }]);

  server.setHandler('POST /messages', () => ({ status: 201 }));
  await advanceTime(HOUR_MS);
  expect(stores.messages.getState().records).toEqual([]);
});

test('each retry waits longer than the previous one', async () => {
  const { server, queueMessage } = await setUp();
  const times = [];
  server.setHandler('POST /messages', () => (times.push(Date.now()), { status: 503 }));
  await queueMessage('hello');
  await advanceTime(120_000);

  const delays = times.slice(1).map((time, index) => time - times[index]);
  expect(delays.length).toBeGreaterThan(3);
  delays.slice(1).forEach((delay, index) => expect(delay).toBeGreaterThan(1.5 * delays[index]));
});

test('Retry-After postpones the retry', async () => {
  const { server, queueMessage, getSentTexts } = await setUp();
  server.setHandler('POST /messages', () => ({ status: 429, headers: { 'retry-after': '600' } }));
  await queueMessage('hello');
  await advanceTime(599_000);
  expect(getSentTexts()).toHaveLength(1);
  await advanceTime(200_000);
  expect(getSentTexts()).toHaveLength(2);
});

test.each([
  [400, true],
  [500, false],
])('a record that always gets status %i is kept and blocks no other', async (status, isRefused) => {
  const { device, server, stores, queueMessage } = await setUp();
  server.setHandler('POST /messages', ({ body }) =>
    body.text === 'bad' ? createErrorResponse(status, 'invalid') : { status: 201 },
  );
  device.connectivity.setOnline(false);
  await queueMessage('bad');
  await queueMessage('good');
  device.connectivity.setOnline(true);
  await advanceTime();
  expect(stores.messages.getState().records).toMatchObject([{ text: 'bad', isRefused }]);
});

test('refused feedback loses its clip and is not sent again', async () => {
  const { device, server, queueFix } = await setUp();
  server.setHandler('POST /feedback', () => createErrorResponse(403, 'install_blocked'));
  await queueFix();
  expect(device.clipFiles.audioKeys.size).toBe(0);
  await launchSync(device);
  expect(getFeedbackUploads(device)).toHaveLength(1);
});

test.each([createErrorResponse(400, 'invalid_audio', 'audio'), { status: 413 }])(
  'a fix whose audio gets status $status is sent again without it',
  async (response) => {
    const { device, server, stores, queueFix } = await setUp();
    server.setHandler('POST /feedback', ({ body }) =>
      body instanceof FormData ? response : { status: 201 },
    );
    await queueFix();
    expect(getFeedbackUploads(device).map((upload) => 'audio' in upload)).toEqual([true, false]);
    expect(stores.voiceFeedback.getState().records).toMatchObject([{ synced: true, audioKey: null }]);
  },
);

test('an installId whose secret is lost is replaced, and the record is sent', async () => {
  const { server, stores, queueMessage, getSentTexts } = await setUp();
  server.setHandler('POST /installs', ({ body }) =>
    body.installId === INSTALL_ID
      ? createErrorResponse(403, 'secret_mismatch')
      : { data: { accessToken: 'new' } },
  );
  await queueMessage('hello');
  await advanceTime(HOUR_MS);
  expect(stores.settings.getState().installId).not.toBe(INSTALL_ID);
  expect(getSentTexts()).toEqual(['hello']);
});

test('a launch deletes abandoned recordings and keeps queued clips', async () => {
  const { device, queueFix } = await setUp();
  device.connectivity.setOnline(false);
  await queueFix();
  device.clipFiles.createRecording();
  await launchSync(device);
  expect([device.clipFiles.recordingUris.size, device.clipFiles.audioKeys.size]).toEqual([0, 1]);
});

test('under any mix of failures, outages and restarts, the server accepts each message once', async () => {
  const steps = fc.array(fc.constantFrom('queue', 'toggleNetwork', 'toggleServer', 'restart', 'wait'));
  const property = fc.asyncProperty(steps, async (stepNames) => {
    const device = createInstalledDevice();
    const queuedIds = [];
    const acceptedIds = [];
    let isServerUp = true;
    device.server.setHandler('POST /messages', ({ body }) =>
      isServerUp ? (acceptedIds.push(body.id), { status: 201 }) : { status: 503 },
    );
    let stores = await launchSync(device);

    for (const stepName of ['queue', ...stepNames]) {
      if (stepName === 'queue') {
        const message = createMessage({ kind: 'feedback' }, 'hello');
        queuedIds.push(message.id);
        stores.messages.put(message);
      }
      if (stepName === 'toggleNetwork') device.connectivity.setOnline(!device.connectivity.isOnline());
      if (stepName === 'toggleServer') isServerUp = !isServerUp;
      if (stepName === 'restart') stores = await launchSync(device);
      await advanceTime(stepName === 'wait' ? 10_000 : 0);
    }
    isServerUp = true;
    device.connectivity.setOnline(true);
    await advanceTime(HOUR_MS);

    expect(acceptedIds.sort()).toEqual(queuedIds.sort());
  });
  await fc.assert(property, { seed: 7, numRuns: 40 });
});
