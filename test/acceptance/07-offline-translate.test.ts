import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, setOnline, submitText, typeInput } from '../support/actions';
import { listHeadwords } from '../support/dictionary';
import { renderApp } from '../support/renderApp';

test('acceptance check 7: offline, Translate is disabled and says why', async () => {
  const device = await renderApp();
  await setOnline(device, false);

  await submitText('bread');

  expect(screen.getByRole('button', { name: 'Translate' })).toBeDisabled();
  expect(screen.getByText('Translation needs internet — try the dictionary')).toBeOnTheScreen();
  expect(device.server.requests).toEqual([]);
});

test('acceptance check 7: the link opens Dictionary with the input, and an entry for each word', async () => {
  await setOnline(await renderApp(), false);
  await typeInput('my grandmother is cooking');

  await pressButton('Open dictionary');

  expect(await screen.findByRole('searchbox')).toHaveDisplayValue('my grandmother is cooking');
  await waitFor(() =>
    expect(listHeadwords()).toEqual(['my', 'grandmother', 'be', expect.stringMatching(/^cook/)]),
  );
});
