import { screen } from '@testing-library/react-native';

import { openTab, pressButton, submitText } from '../support/actions';
import { relaunchApp, renderApp } from '../support/renderApp';

test('acceptance check 8: a starred translation is listed after a relaunch, and its star removes it', async () => {
  const device = await renderApp();
  await submitText('good morning');
  await pressButton('Add to favorites');

  await relaunchApp(device);
  await openTab('Favorites');
  await pressButton(/^good morning, \[santiago\] good morning/);
  await pressButton('Remove from favorites');
  await openTab('Favorites');

  expect(await screen.findByText('Tap ☆ on any translation to keep it here.')).toBeOnTheScreen();
});
