import { screen } from '@testing-library/react-native';

import { openDialectPicker } from '../support/actions';
import { createLocatedDevice, LISBON } from '../support/location';
import { renderApp } from '../support/renderApp';

test('acceptance check 5: a launch in Lisbon shows the city and selects Santiago', async () => {
  const detectedEarlier = { dialect: { current: 'fogo', source: 'gps' } };
  await renderApp(createLocatedDevice({ position: LISBON, placeName: 'Lisbon, Portugal' }, detectedEarlier));

  await openDialectPicker();

  expect(await screen.findByText('Abroad: Lisbon, Portugal → Santiago')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Santiago' })).toBeChecked();
});
