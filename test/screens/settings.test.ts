import { fireEvent, screen } from '@testing-library/react-native';

import { openTab, pressButton, pressRadio, submitText } from '../support/actions';
import { relaunchApp, renderApp } from '../support/renderApp';

jest.mock('expo-constants', () => {
  const constantsModule = jest.requireActual('expo-constants');
  return {
    ...constantsModule,
    __esModule: true,
    default: { ...constantsModule.default, expoConfig: { version: '2.3.4' } },
  };
});

async function openSettings() {
  const device = await renderApp();
  await openTab('Settings');
  return device;
}

test('the default direction applies after a relaunch', async () => {
  const device = await openSettings();
  await pressRadio('Kriolu, to English');
  await relaunchApp(device);
  await submitText('bon dia');
  await screen.findByTestId('translation-result');
  expect(device.server.getBodies('POST /translate')).toMatchObject([{ sourceLang: 'kea' }]);
});

test('the voice speed persists', async () => {
  const device = await openSettings();
  await pressRadio('0.75×, Slow');
  await relaunchApp(device);
  await openTab('Settings');
  expect(screen.getByRole('radio', { name: '0.75×, Slow' })).toBeChecked();
});

test('turning history off stops the recording of translations', async () => {
  await openSettings();
  await fireEvent.press(screen.getByRole('switch', { name: 'Save history' }));
  await openTab('Translate');
  await submitText('fish');
  await screen.findByTestId('translation-result');
  await pressButton('History');
  expect(screen.getByText('History is off')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^fish,/ })).not.toBeOnTheScreen();
});

test("About shows the app config's version", async () => {
  await openSettings();
  await pressButton('About');
  expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen();
});

test('About discloses how the content was made and credits the map data', async () => {
  await openSettings();
  await pressButton('About');
  expect(
    screen.getByText(/written by an AI model.*not yet been reviewed by a native speaker/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/© OpenStreetMap contributors/)).toBeOnTheScreen();
});
