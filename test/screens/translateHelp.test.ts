import { screen, waitFor } from '@testing-library/react-native';

import { loadDictionary } from '../../src/dictionary/dictionary';
import { ESSENTIAL_ENTRY_IDS } from '../../src/screens/Translate/components/OfflinePhrases';
import { pressButton, setOnline, submitText, typeInput } from '../support/actions';
import { listHeadwords } from '../support/dictionary';
import { renderApp } from '../support/renderApp';

const ROUTE = 'POST /translate';
const QUESTION = 'Excuse me, where is the bus stop?';

beforeAll(loadDictionary);

test('Kriolu in the English input is translated into English with one tap', async () => {
  const device = await renderApp();
  await typeInput('Nha netu, modi ki bu sta?');

  await pressButton('Into English');

  await screen.findByTestId('translation-result');
  expect(device.server.getBodies(ROUTE)).toMatchObject([
    { text: 'Nha netu, modi ki bu sta?', sourceLang: 'kea' },
  ]);
  expect(screen.queryByText('This looks like Kriolu.')).toBeNull();
});

test('a failed translation lists a similar phrase', async () => {
  const device = await renderApp();
  device.server.setHandler(ROUTE, () => ({ status: 500 }));

  await submitText(QUESTION);

  expect(await screen.findByRole('button', { name: /^Where is the bus stop\?,/ })).toBeOnTheScreen();
});

describe('offline', () => {
  beforeEach(async () => setOnline(await renderApp(), false));

  test('a blank input lists every essential phrase', () => {
    expect(listHeadwords()).toHaveLength(ESSENTIAL_ENTRY_IDS.length);
  });

  test('a similar phrase opens its entry, which can be shown in large text', async () => {
    await typeInput(QUESTION);

    await pressButton(/^Where is the bus stop\?,/);
    await pressButton('Show in large text');

    expect(await screen.findByRole('button', { name: 'Flip for the person facing you' })).toBeOnTheScreen();
  });

  test('the dictionary lists a similar phrase before the single words', async () => {
    await typeInput(QUESTION);

    await pressButton('Open dictionary');

    await screen.findByText('Similar phrases');
    expect(listHeadwords()[0]).toBe('Where is the bus stop?');
  });

  test('the dictionary does not link its rows back to Translate', async () => {
    await typeInput('my grandmother is cooking');

    await pressButton('Open dictionary');

    await waitFor(() => expect(listHeadwords()).toContain('grandmother'));
    expect(screen.queryByRole('button', { name: 'Translate this' })).toBeNull();
  });
});
