import { screen, waitFor } from '@testing-library/react-native';

import { loadDictionary } from '../../src/dictionary/dictionary';
import { pressButton, submitText } from '../support/actions';
import { createDevice } from '../support/device';
import { createTranslationResponse } from '../support/fakeServer';
import { renderApp } from '../support/renderApp';

const { findEntry } = loadDictionary();

async function showGloss(entryId, dialect = 'santiago') {
  const device = await renderApp(createDevice({ dialect: { current: dialect } }));
  const glosses = [{ sourceText: 'source', targetText: 'target', entryId }];
  device.server.setHandler('POST /translate', () => createTranslationResponse('target', { glosses }));
  await submitText('source');
  await pressButton('Word by word');
  return device;
}

async function openEntry(entryId, dialect = 'santiago') {
  const device = await showGloss(entryId, dialect);
  await pressButton('source: target');
  return device;
}

test('a gloss without an entry is shown, but is no button', async () => {
  await showGloss(null);
  expect(screen.getByLabelText('source: target')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'source: target' })).toBeNull();
});

test('an entry shows each form with its provenance', async () => {
  await openEntry('woman.noun');
  for (const form of ['Santiago: mudjer', 'Fogo: mudjê', 'Barlavento: amdjer']) {
    expect(screen.getByLabelText(`${form}. Found in a published source`)).toBeOnTheScreen();
  }
});

test('an entry shows its IPA, note, example and variants', async () => {
  const { ipa, notes, example, variants } = findEntry('woman.noun');
  await openEntry('woman.noun');
  for (const text of [`/${ipa.barlavento}/`, notes, example.kriolu, example.english, variants.join(', ')]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a dialect without its own form shows the Santiago form and says so', async () => {
  await openEntry('light.noun');
  expect(screen.getByLabelText('Fogo: lus. Same as Santiago')).toBeOnTheScreen();
});

test("a form's speaker asks for that form's dialect", async () => {
  const { server } = await openEntry('woman.noun');
  await pressButton('Listen to amdjer, Barlavento');
  await waitFor(() =>
    expect(server.getBodies('POST /speak')).toEqual([{ text: 'amdjer', dialect: 'barlavento' }]),
  );
});

test('starring one sense leaves another sense unstarred', async () => {
  await openEntry('light.noun');
  await pressButton('Add to favorites');

  await pressButton(`light, adjective, ${findEntry('light.adj').kriolu.santiago}`);

  expect(screen.getByRole('button', { name: 'Add to favorites' })).toBeOnTheScreen();
  await pressButton('Back');
  expect(await screen.findByRole('button', { name: 'Remove from favorites' })).toBeOnTheScreen();
});

test('a correction is about the entry in the current dialect', async () => {
  await openEntry('woman.noun', 'fogo');
  await pressButton('Suggest a correction');
  expect(await screen.findByText('Dictionary entry · Fogo')).toBeOnTheScreen();
});

test('an entry that no longer exists leads to the dictionary', async () => {
  await openEntry('removed.noun');
  expect(screen.getByText('This entry is gone')).toBeOnTheScreen();
  await pressButton('Open dictionary');
  expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
});
