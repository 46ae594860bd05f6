import { getWordOfTheDay, listCandidates } from '../../src/guides/wordOfTheDay';

const PHRASE = { english: 'The fish is good.', kriolu: { santiago: 'Pexi sta sabi.' } };
const ENTRY = {
  english: 'fish',
  kriolu: { santiago: 'pexi' },
  pos: 'noun',
  register: null,
  example: { english: 'I buy fish.', kriolu: 'N ta kunpra pexi.' },
};

test('the word is the same from the start to the end of a local day', () => {
  expect(getWordOfTheDay(new Date(2027, 2, 14, 0, 0))).toBe(getWordOfTheDay(new Date(2027, 2, 14, 23, 59)));
});

test('no word repeats within 180 days', () => {
  const words = Array.from(
    { length: 180 },
    (_, day) => getWordOfTheDay(new Date(2027, 0, day)).kriolu.santiago,
  );
  expect(new Set(words).size).toBe(180);
});

test('a word that a lesson teaches is a candidate', () => {
  expect(listCandidates([ENTRY], [PHRASE])).toEqual([ENTRY]);
});

test.each([
  ['a vulgar word', { register: 'vulgar' }],
  ['a word without an example', { example: null }],
  ['a word that its example lacks', { example: { english: 'I fish.', kriolu: 'N ta piska.' } }],
  ['a sense that no lesson teaches', { english: 'catch' }],
  ['a function word', { pos: 'prep' }],
])('%s is no candidate', (_, fields) => {
  expect(listCandidates([{ ...ENTRY, ...fields }], [PHRASE])).toEqual([]);
});
