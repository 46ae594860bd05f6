import { selectReportedDeletion } from '../../src/stores/deletionStore';
import { createMessage } from '../../src/stores/messageStore';
import { deleteUserData } from '../../src/sync/dataDeletion';
import {
  createErrorResponse,
  createInstalledDevice,
  getStoredRecords,
  INSTALL_ID,
} from '../support/installApi';
import { createFavorite, createHistoryItem, createStoredData } from '../support/records';
import { advanceTime, launchSync } from '../support/sync';

const HOUR_MS = 3_600_000;
const FIX = { lang: 'kea', dialect: 'fogo', rawTranscript: 'casa', aiTranscript: null, finalText: 'kaza' };
const USER_DATA = {
  ...createStoredData('favorites', [createFavorite(1)]),
  ...createStoredData('history', [createHistoryItem(1)]),
};

const getStatus = ({ deletions }) => selectReportedDeletion(deletions.getState())?.status;
const getDeletionRequests = ({ server }) => server.requests.filter(({ route }) => route.startsWith('DELETE'));

async function deleteData(stores): Promise<void> {
  await deleteUserData(stores);
  await advanceTime();
}

test('deletion wipes records, clips and cached speech, and continues with a new installId', async () => {
  const device = createInstalledDevice(USER_DATA);
  device.connectivity.setOnline(false);
  const stores = await launchSync(device);
  await stores.voiceFeedback.submit(FIX, device.clipFiles.createRecording());
  stores.messages.put(createMessage({ kind: 'feedback' }, 'hello'));
  stores.translation.fillInput('private text');
  device.speechFiles.writeFile('cached.mp3', new Uint8Array(1));

  await deleteData(stores);

  expect(
    ['favorites', 'history', 'voiceFeedback', 'messages'].flatMap((name) => getStoredRecords(device, name)),
  ).toEqual([]);
  expect([...device.clipFiles.audioKeys, ...device.speechFiles.listFiles()]).toEqual([]);
  expect(stores.translation.getState().inputText).toBe('');
  expect((await launchSync(device)).settings.getState().installId).not.toBe(INSTALL_ID);
});

test('the request and the old secret survive a restart, and go once the server completes', async () => {
  const device = createInstalledDevice();
  device.server.setHandler('DELETE /clips/*', () => ({ status: 500 }));
  await deleteData(await launchSync(device));
  const stores = await launchSync(device);
  expect(getStatus(stores)).toBe('pending');

  device.server.setHandler('DELETE /clips/*', () => ({ status: 204 }));
  await advanceTime(HOUR_MS);

  const [firstCredentials, laterCredentials] = device.server.getBodies('POST /installs');
  expect(laterCredentials).toEqual(firstCredentials);
  expect(getStatus(stores)).toBe('completed');
  expect(device.secureStorage.items.size).toBe(0);
  expect([...device.storage.rows.values()].join()).not.toContain(INSTALL_ID);
});

test('several deletions made offline each reach the server with their own token', async () => {
  const device = createInstalledDevice();
  device.connectivity.setOnline(false);
  const stores = await launchSync(device);
  await deleteData(stores);
  const secondInstallId = stores.settings.getState().installId;
  await deleteData(stores);

  await launchSync(device);
  device.connectivity.setOnline(true);
  await advanceTime();

  const requests = getDeletionRequests(device).map(
    ({ config }) => `${config.url} ${config.headers.Authorization}`,
  );
  expect(requests.sort()).toEqual(
    [INSTALL_ID, secondInstallId].map((id) => `/clips/${id} Bearer token-${id}`).sort(),
  );
});

test('a later deletion that completes does not hide an earlier one that is pending', async () => {
  const device = createInstalledDevice();
  device.server.setHandler(`DELETE /clips/${INSTALL_ID}`, () => ({ status: 202 }));
  const stores = await launchSync(device);
  await deleteData(stores);
  await deleteData(stores);
  expect(getStatus(stores)).toBe('pending');
});

test('the socket is open only while the deletion is pending, and its event ends the wait', async () => {
  const device = createInstalledDevice();
  device.server.setHandler('DELETE /clips/*', () => ({ status: 202 }));
  const stores = await launchSync(device);
  expect(device.serverEvents.listeners.size).toBe(0);
  await deleteData(stores);

  device.server.setHandler('DELETE /clips/*', () => ({ status: 204 }));
  device.serverEvents.listeners.get(`token-${INSTALL_ID}`)();
  await advanceTime();

  expect(getStatus(stores)).toBe('completed');
  expect(device.serverEvents.listeners.size).toBe(0);
});

test.each([202, 200, 403, 404])('status %i leaves the deletion pending and repeats it', async (status) => {
  const device = createInstalledDevice();
  device.server.setHandler('DELETE /clips/*', () => ({ status }));
  const stores = await launchSync(device);
  await deleteData(stores);
  await advanceTime(60_000);
  expect(getStatus(stores)).toBe('pending');
  expect(getDeletionRequests(device).length).toBeGreaterThan(2);
});

test('a deletion without the install’s secret is reported as refused', async () => {
  const device = createInstalledDevice();
  device.server.setHandler('POST /installs', () => createErrorResponse(403, 'secret_mismatch'));
  const stores = await launchSync(device);
  await deleteData(stores);
  expect(getStatus(stores)).toBe('refused');
});

test.each([{ status: 201 }, createErrorResponse(410, 'install_deleted')])(
  'an upload in flight that ends with $status restores nothing, and the next is dropped',
  async (response) => {
    const device = createInstalledDevice();
    device.server.setHandler(
      'POST /feedback',
      () => new Promise((resolve) => setTimeout(resolve, 1000, response)),
    );
    device.connectivity.setOnline(false);
    const stores = await launchSync(device);
    await stores.voiceFeedback.submit(FIX, null);
    await stores.voiceFeedback.submit(FIX, null);
    device.connectivity.setOnline(true);
    await advanceTime();

    await deleteData(stores);
    const { installId } = stores.settings.getState();
    await advanceTime(HOUR_MS);

    expect(device.server.getBodies('POST /feedback')).toHaveLength(1);
    expect(getStoredRecords(device, 'voiceFeedback')).toEqual([]);
    expect(stores.settings.getState().installId).toBe(installId);
  },
);

test('a wipe that was interrupted after storing the request finishes at the next launch', async () => {
  const request = {
    id: 'first',
    createdAt: new Date(0).toISOString(),
    status: 'pending',
    installId: INSTALL_ID,
  };
  const device = createInstalledDevice({ ...USER_DATA, 'deletions/first': request });
  const stores = await launchSync(device);
  expect(getStoredRecords(device, 'favorites')).toEqual([]);
  expect(stores.settings.getState().installId).not.toBe(INSTALL_ID);
});

test('after a deletion, auto reports a missing location permission instead of appearing to work', async () => {
  const device = createInstalledDevice({ dialect: { auto: false } });
  device.location.permission = 'blocked';
  const stores = await launchSync(device);

  await deleteData(stores);

  expect(stores.detection.getState().status).toBe('blocked');
});
