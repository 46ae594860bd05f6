import { screen } from '@testing-library/react-native';

import { pressRadio } from '../support/actions';
import { createDevice } from '../support/device';
import { layOutList, openDictionary, typeQuery } from '../support/dictionary';
import { renderApp } from '../support/renderApp';

test('acceptance check 1: offline, a Kriolu search for "oi" shows "óia"', async () => {
  const device = createDevice();
  device.connectivity.setOnline(false);
  await renderApp(device);
  await openDictionary();

  await pressRadio('Kriolu');
  await typeQuery('oi');
  await layOutList();

  expect(await screen.findByText('Barlavento: óia')).toBeOnTheScreen();
  expect(device.server.requests).toEqual([]);
});
