import { DIALECTS } from '../dialect/dialects';
import { loadPhrases } from '../guides/guides';
import { guessLanguage } from './guessLanguage';

test.each([
  ['Nha netu, modi ki bu sta?', 'kea'],
  ['BON DIA', 'kea'],
  ['I’m on my way to Praia', 'en'],
  ['How do you say “na bu”, and when?', 'en'],
  ['katxupa', null],
  ['', null],
])('the language of "%s" is %s', (text, expected) => {
  expect(guessLanguage(text)).toBe(expected);
});

test('no guide phrase is taken for the other language', () => {
  const misjudgedPhrases = loadPhrases().filter(
    ({ english, kriolu }) =>
      guessLanguage(english) === 'kea' || DIALECTS.some((dialect) => guessLanguage(kriolu[dialect]) === 'en'),
  );
  expect(misjudgedPhrases).toEqual([]);
});
