import { act, fireEvent, screen } from '@testing-library/react-native';

import { chooseDialect, openDialectPicker, pressButton, setAppState } from '../support/actions';
import { createLocatedDevice, findDialectChip, LISBON, MINDELO } from '../support/location';
import { relaunchApp, renderApp } from '../support/renderApp';

const getAutoSwitch = () => screen.getByRole('switch', { name: 'Auto by location' });

async function renderPicker(fields = {}) {
  const device = await renderApp(createLocatedDevice(fields));
  await openDialectPicker();
  return device;
}

test('a pending position does not delay the first screen', async () => {
  let resolvePosition;
  await renderApp(
    createLocatedDevice({ getPosition: () => new Promise((resolve) => (resolvePosition = resolve)) }),
  );
  expect(await findDialectChip('Santiago (default)')).toBeOnTheScreen();

  await act(async () => resolvePosition(MINDELO));

  expect(await findDialectChip('Barlavento (auto)')).toBeOnTheScreen();
});

test('a manual choice persists through a launch on another island', async () => {
  const device = await renderApp(createLocatedDevice());
  await chooseDialect('Fogo');

  await relaunchApp(device);

  expect(await findDialectChip('Fogo (manual)')).toBeOnTheScreen();
});

test('turning auto on prompts for the permission and shows the place', async () => {
  const { location } = await renderPicker({ permission: 'undetermined' });
  expect(getAutoSwitch()).not.toBeChecked();

  await fireEvent.press(getAutoSwitch());

  expect(await screen.findByText('Mindelo, São Vicente')).toBeOnTheScreen();
  expect(location.promptCount).toBe(1);
});

test('a denied prompt leaves the switch off and explains why', async () => {
  await renderPicker({ permission: 'undetermined', promptAnswer: 'denied' });
  await fireEvent.press(getAutoSwitch());
  expect(await screen.findByText(/Auto needs your rough location/)).toBeOnTheScreen();
  expect(getAutoSwitch()).not.toBeChecked();
});

test('a blocked permission links to the system settings', async () => {
  const { location } = await renderPicker({ permission: 'blocked' });
  await pressButton('Open Settings');
  expect(location.settingsOpenCount).toBe(1);
});

test('returning from the system settings with the permission detects the island', async () => {
  const { location } = await renderPicker({ permission: 'blocked' });

  location.permission = 'granted';
  await setAppState('active');

  expect(await screen.findByText('Mindelo, São Vicente')).toBeOnTheScreen();
});

test('Retry repeats a failed detection', async () => {
  const getPosition = jest.fn().mockRejectedValueOnce(new Error('No position.')).mockResolvedValue(MINDELO);
  await renderPicker({ getPosition });
  await pressButton('Retry');
  expect(await screen.findByText('Mindelo, São Vicente')).toBeOnTheScreen();
});

test('failed geocoding shows Abroad without a city', async () => {
  await renderPicker({ position: LISBON, getPlaceName: () => Promise.reject(new Error('No network.')) });
  expect(await screen.findByText('Abroad → Santiago')).toBeOnTheScreen();
});

test('the map names the islands of the current dialect', async () => {
  await renderPicker({ position: { latitude: 14.9, longitude: -24.5 } });
  expect(await screen.findByRole('img', { name: /Fogo is spoken on Fogo, Brava/ })).toBeOnTheScreen();
});
