import { loadDictionary } from './dictionary';
import { findSimilarPhrases } from './phrases';

const { entries } = loadDictionary();

test.each([
  ['Excuse me, where is the bus stop?', 'en', 'Where is the bus stop?'],
  ['how much does it cost', 'en', 'How much does this cost?'],
  ['Where’s the bathroom', 'en', 'Where is the bathroom?'],
  ['oi, modi ki bu sta', 'kea', 'How are you?'],
] as const)('the phrase most similar to "%s" (%s) is "%s"', (text, language, expected) => {
  expect(findSimilarPhrases(entries, text, language)[0]?.english).toBe(expected);
});

test.each(['the goat ate my homework', '', '?!'])('no phrase is similar to "%s"', (text) => {
  expect(findSimilarPhrases(entries, text, 'en')).toEqual([]);
});
