import { screen } from '@testing-library/react-native';

import { createLocatedDevice, findDialectChip } from '../support/location';
import { renderApp } from '../support/renderApp';

test('acceptance check 3: with location denied, the chip shows Santiago (default)', async () => {
  const detectedEarlier = { dialect: { current: 'barlavento', source: 'gps' } };

  await renderApp(createLocatedDevice({ permission: 'denied' }, detectedEarlier));

  expect(await findDialectChip('Santiago (default)')).toBeOnTheScreen();
  expect(screen.getByLabelText('Text to translate')).toBeOnTheScreen();
});
