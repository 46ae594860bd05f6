import { screen } from '@testing-library/react-native';

import { chooseDialect, pressButton } from '../support/actions';
import { createDevice } from '../support/device';
import { relaunchApp, renderApp } from '../support/renderApp';

const silenceErrorLog = () => jest.spyOn(console, 'error').mockImplementation(() => undefined);

test('a render error shows the recovery screen', async () => {
  silenceErrorLog();
  const device = createDevice();
  device.connectivity.isOnline = () => {
    throw new Error('Render failed.');
  };
  await renderApp(device);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});

test('after a failed load, Try again starts the app with its stored data', async () => {
  silenceErrorLog();
  const device = createDevice({ dialect: { current: 'fogo', source: 'manual', auto: false } });
  device.storage.failures.read = true;
  await renderApp(device);

  device.storage.failures.read = false;
  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: 'Fogo (manual)' })).toBeOnTheScreen();
});

test('a failed write is shown, and Retry stores the change', async () => {
  const device = await renderApp();
  device.storage.failures.write = true;
  await chooseDialect('Fogo');
  await screen.findByText(/Couldn’t save your change/);

  device.storage.failures.write = false;
  await pressButton('Retry');
  await relaunchApp(device);

  expect(screen.getByRole('button', { name: 'Fogo (manual)' })).toBeOnTheScreen();
});
