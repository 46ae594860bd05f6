import fc from 'fast-check';

import { countCodePoints, limitEdit, truncateText } from '../../src/text/characterLimit';

const CLUSTERS = ['😀', '🙏🏽', '👨‍👩‍👧', '🇨🇻', '❤️', '1️⃣', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', 'o\u0301'];

test('an emoji outside the basic plane counts as one', () => {
  expect(countCodePoints('a😀')).toBe(2);
});

test.each(CLUSTERS)('truncation keeps %s whole or drops it', (cluster) => {
  const length = countCodePoints(cluster);
  expect(truncateText(cluster.repeat(2), 2 * length - 1)).toBe(cluster);
});

test('typing in the middle of a full input changes nothing', () => {
  const text = `${'a'.repeat(250)}${'b'.repeat(250)}`;
  expect(limitEdit(text, text.replace('ab', 'aXb'))).toBe(text);
});

test('a long paste in the middle is shortened, and the text after it is kept', () => {
  expect(limitEdit('Hi. Bye.', `Hi. ${'x'.repeat(600)}Bye.`)).toBe(`Hi. ${'x'.repeat(492)}Bye.`);
});

test('truncation gives the same cut as the platform’s grapheme segmenter', () => {
  const texts = fc.array(fc.constantFrom(...CLUSTERS, 'a', ' ', '\n')).map((clusters) => clusters.join(''));
  const property = fc.property(texts, fc.nat(30), (text, maxLength) => {
    const prefixes = [...new Intl.Segmenter().segment(text)].map(({ index }) => text.slice(0, index));
    const expected = [...prefixes, text].findLast((prefix) => countCodePoints(prefix) <= maxLength);
    expect(truncateText(text, maxLength)).toBe(expected);
  });
  fc.assert(property, { seed: 1 });
});

test('no edit exceeds 500 code points', () => {
  const texts = fc.string({ unit: 'binary', maxLength: 500, size: 'max' });
  const property = fc.property(texts, texts, fc.nat(500), (text, insertedText, index) => {
    const editedText = Array.from(text).toSpliced(index, 0, insertedText).join('');
    expect(countCodePoints(limitEdit(text, editedText))).toBeLessThanOrEqual(500);
  });
  fc.assert(property, { seed: 1 });
});
