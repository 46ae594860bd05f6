import { LOCATION_TIMEOUT_MS } from '../../src/stores/detectionStore';
import { loadStores } from '../support/device';
import { createLocatedDevice, LISBON, MINDELO } from '../support/location';

const DETECTED_ON_FOGO = { dialect: { current: 'fogo', source: 'gps', island: 'Fogo' } };
const waitForever = () => new Promise<never>(() => undefined);

async function runDetection(fields = {}, storedData = {}) {
  const device = createLocatedDevice(fields, storedData);
  const stores = await loadStores(device);
  jest.useFakeTimers();
  await stores.detection.detectIsland();
  await jest.advanceTimersByTimeAsync(0);
  return { ...stores, device };
}

function createPendingPosition() {
  let resolvePosition;
  const getPosition = () => new Promise((resolve) => (resolvePosition = resolve));
  return { getPosition, resolvePosition: (position) => resolvePosition(position) };
}

test('an island is named without the geocoder', async () => {
  const getPlaceName = jest.fn();
  const { dialect } = await runDetection({ getPlaceName });
  expect(dialect.getState()).toMatchObject({ island: 'São Vicente', placeLabel: 'Mindelo, São Vicente' });
  expect(getPlaceName).not.toHaveBeenCalled();
});

test.each(['undetermined', 'denied'])('detection at launch does not prompt when %s', async (permission) => {
  const { device } = await runDetection({ permission });
  expect(device.location.promptCount).toBe(0);
});

test('detection does not read the position while auto is off', async () => {
  const getPosition = jest.fn();
  await runDetection({ getPosition }, { dialect: { auto: false } });
  expect(getPosition).not.toHaveBeenCalled();
});

test('a late position does not override a manual choice', async () => {
  const { getPosition, resolvePosition } = createPendingPosition();
  const { dialect } = await runDetection({ getPosition });

  dialect.chooseDialect('fogo');
  resolvePosition(MINDELO);
  await jest.advanceTimersByTimeAsync(0);

  expect(dialect.getState()).toMatchObject({ current: 'fogo', source: 'manual', auto: false });
});

test('a late position does not override a newer detection', async () => {
  const { getPosition, resolvePosition } = createPendingPosition();
  const { detection, device, dialect } = await runDetection({ getPosition });

  device.location.getPosition = () => Promise.resolve(MINDELO);
  await detection.enableAuto();
  await jest.advanceTimersByTimeAsync(0);
  resolvePosition(LISBON);
  await jest.advanceTimersByTimeAsync(0);

  expect(dialect.getState().current).toBe('barlavento');
});

test.each([
  ['a position timeout', { getPosition: waitForever }],
  ['a position error', { getPosition: () => Promise.reject(new Error('Location services are disabled.')) }],
  ['a permission error', { getPermission: () => Promise.reject(new Error('No permissions module.')) }],
])('%s keeps the last dialect and is reported', async (_, fields) => {
  const { detection, dialect } = await runDetection(fields, DETECTED_ON_FOGO);
  await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);
  expect([detection.getState().status, dialect.getState().current]).toEqual(['failed', 'fogo']);
});

test('abroad, Santiago is selected before the geocoder answers', async () => {
  const { dialect } = await runDetection({ position: LISBON, getPlaceName: waitForever }, DETECTED_ON_FOGO);
  expect(dialect.getState()).toMatchObject({ current: 'santiago', island: null, placeLabel: null });
});

test('an expired one-time permission keeps the detected dialect', async () => {
  const { dialect } = await runDetection({ permission: 'undetermined' }, DETECTED_ON_FOGO);
  expect(dialect.getState().current).toBe('fogo');
});

test('a denied prompt keeps a manual choice', async () => {
  const { detection, dialect } = await runDetection({ permission: 'undetermined', promptAnswer: 'denied' });
  dialect.chooseDialect('fogo');
  await detection.enableAuto();
  expect(dialect.getState()).toMatchObject({ current: 'fogo', source: 'manual' });
});

test('turning auto off keeps the detected dialect as a manual choice', async () => {
  const { detection, dialect } = await runDetection();
  detection.disableAuto();
  expect(dialect.getState()).toMatchObject({ current: 'barlavento', source: 'manual', auto: false });
});
