import { screen } from '@testing-library/react-native';

import { openDialectPicker } from '../support/actions';
import { createLocatedDevice, findDialectChip, MINDELO } from '../support/location';
import { renderApp } from '../support/renderApp';

test('acceptance check 4: a launch in Mindelo selects Barlavento with the source auto', async () => {
  await renderApp(createLocatedDevice({ position: MINDELO }));

  expect(await findDialectChip('Barlavento (auto)')).toBeOnTheScreen();
  await openDialectPicker();
  expect(screen.getByRole('radio', { name: 'Barlavento' })).toBeChecked();
  expect(screen.getByText('Mindelo, São Vicente')).toBeOnTheScreen();
});
