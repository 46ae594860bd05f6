import { loadDictionary } from '../../src/dictionary/dictionary';
import { pressButton } from '../support/actions';
import { listEntries, listHeadwords, openDictionary } from '../support/dictionary';
import { renderApp } from '../support/renderApp';

test('acceptance check 2: "M" lists all English headwords that start with M, and no other', async () => {
  await renderApp();
  await openDictionary();

  await pressButton('M');

  const expectedIds = loadDictionary()
    .entries.filter(({ english }) => /^m/i.test(english))
    .map(({ id }) => id);
  expect(new Set(listEntries().map(({ id }) => id))).toEqual(new Set(expectedIds));
  expect(new Set(listHeadwords().map((headword) => headword[0].toUpperCase()))).toEqual(new Set(['M']));
});
