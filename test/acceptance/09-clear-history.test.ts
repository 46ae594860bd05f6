import { screen } from '@testing-library/react-native';

import { pressButton, submitText } from '../support/actions';
import { relaunchApp, renderApp } from '../support/renderApp';

const queryRows = () => screen.queryAllByRole('button', { name: /, Translation, / });

test('acceptance check 9: confirming Clear all empties the history, also after a relaunch', async () => {
  const device = await renderApp();
  for (const text of ['fish', 'rice', 'bread']) {
    await submitText(text);
    await screen.findByText(`[santiago] ${text}`);
  }
  await pressButton('History');
  expect(queryRows()).toHaveLength(3);

  await pressButton('Clear all');
  await pressButton('Clear');

  expect(queryRows()).toHaveLength(0);
  expect(screen.getByText('No history yet')).toBeOnTheScreen();
  await relaunchApp(device);
  await pressButton('History');
  expect(await screen.findByText('No history yet')).toBeOnTheScreen();
});
