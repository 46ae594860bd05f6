import fc from 'fast-check';

import { loadDictionary } from './dictionary';
import { normalizeText } from './normalize';
import { MAX_RESULTS } from './search';

const { search, entries, listByLetter, listOtherSenses } = loadDictionary();
const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

function listResults(query, language) {
  const { matches, similar } = search(query, language);
  return [...matches, ...similar];
}

const listEnglish = (query) => listResults(query, 'en').map((entry) => entry.english);
const listSantiago = (query) => listResults(query, 'kea').map((entry) => entry.kriolu.santiago);

describe('search', () => {
  test('lists exact matches, then prefix matches, then substring matches', () => {
    const ranks = search('rain', 'en').matches.map(({ englishNorm }) => {
      if (englishNorm === 'rain') return 0;
      return englishNorm.startsWith('rain') ? 1 : 2;
    });

    expect(ranks).toEqual([...ranks].sort());
    expect(new Set(ranks).size).toBe(3);
  });

  test('caps the results at 50', () => {
    expect(listResults('a', 'en')).toHaveLength(MAX_RESULTS);
  });

  test.each(['óia', 'OIA', 'o\u0301ia'])('ignores the case and accents of %s', (query) => {
    expect(search(query, 'kea').matches.map((entry) => entry.kriolu.barlavento)).toContain('óia');
  });

  test('treats a typographic apostrophe as an ASCII one', () => {
    expect(search('don’t', 'en')).toEqual(search("don't", 'en'));
  });

  test.each(['Bread?', ' bread '])('ignores the punctuation and spaces around "%s"', (query) => {
    expect(listEnglish(query)[0]).toBe('bread');
  });

  test.each([
    ['djuntamon', 'djunta-mon'],
    ['djunta mon', 'djunta-mon'],
    ['cachupa', 'katxupa'],
    ['tcheu', 'txeu'],
    ['obrigado', 'obrigadu'],
    ['dinheiro', 'dinheru'],
    ['djuda-m', 'djuda'],
    ['djudá-nos', 'djuda'],
    ['kumeba', 'kume'],
    ['kazas', 'kaza'],
  ])('finds the Kriolu spelling or inflection %s as %s', (query, expectedForm) => {
    expect(listSantiago(query)).toContain(expectedForm);
  });

  test.each([
    ['went', 'go'],
    ['children', 'child'],
    ['ate', 'eat'],
    ['gave up', 'give up'],
    ['hosue', 'house'],
    ['tomorow', 'tomorrow'],
    ['grnadmothr', 'grandmother'],
  ])('finds the English inflection or typo %s as %s', (query, expectedHeadword) => {
    expect(listEnglish(query)).toContain(expectedHeadword);
  });

  test('gives an entry for each word of a sentence', () => {
    const { words } = search('my grandmother is cooking', 'en');

    expect(words.map(({ entry }) => entry?.english)).toEqual([
      'my',
      'grandmother',
      'be',
      expect.stringMatching(/^cook/),
    ]);
  });

  test("keeps a sentence's unknown word, without an entry", () => {
    expect(search('my xqzwv', 'en').words[1]).toEqual({ word: 'xqzwv', entry: null });
  });

  test('reports a word of the other language', () => {
    expect(search('katxupa', 'en').isOtherLanguage).toBe(true);
  });

  test('does not report the other language for a word of both', () => {
    expect(search('pa', 'kea').isOtherLanguage).toBe(false);
  });

  test('does not match digits against entry indexes', () => {
    expect(search('1234', 'en').matches).toEqual([]);
  });

  test('finds every sampled entry by its headword in each language', () => {
    fc.assert(
      fc.property(fc.constantFrom(...entries), (entry) => {
        expect(search(entry.english, 'en').matches).toContain(entry);
        expect(search(entry.kriolu.santiago, 'kea').matches).toContain(entry);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('returns at most 50 distinct entries for any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), fc.constantFrom('en', 'kea'), (query, language) => {
        const results = listResults(query, language);
        expect(results).toEqual([...new Set(results)].slice(0, MAX_RESULTS));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('browsing', () => {
  test('lists a whole letter, beyond the cap on search results', () => {
    const expectedCount = entries.filter((entry) => entry.englishNorm.startsWith('m')).length;

    expect(listByLetter('m', 'en')).toHaveLength(expectedCount);
  });

  test('files an accented initial under its base letter', () => {
    expect(listByLetter('o', 'barlavento').map((entry) => entry.kriolu.barlavento)).toContain('óia');
  });

  test('lists the other senses of a headword', () => {
    const [firstSense, ...otherSenses] = entries.filter((entry) => entry.english === 'light');

    expect(listOtherSenses(firstSense)).toEqual(otherSenses);
  });
});

test('normalizes every headword as the export did', () => {
  expect(entries.filter((entry) => normalizeText(entry.english) !== entry.englishNorm)).toEqual([]);
});
