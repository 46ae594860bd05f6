import { listFixedWords } from '../../src/voice/fixedWords';

const createFix = (shownText: string, finalText: string, lang = 'kea') => ({
  lang,
  rawTranscript: 'raw',
  aiTranscript: shownText,
  finalText,
});

test.each([
  ['N kre bai kaza', 'N kre bai kasa!', ['kasa']],
  ['bon dia', 'Bon dia.', []],
  ['djunta mon', 'djunta-mon 🙏🏽 25', ['djunta-mon']],
  ['oia', 'o\u0301ia óia', ['óia']],
])('fixing "%s" to "%s" yields %j', (shownText, finalText, expectedWords) => {
  expect(listFixedWords([createFix(shownText, finalText)], 'kea')).toEqual(expectedWords);
});

test('fixes in the other language are left out', () => {
  expect(listFixedWords([createFix('prior', 'Praia', 'en')], 'kea')).toEqual([]);
});

test('only the first 100 words are kept', () => {
  const words = Array.from({ length: 150 }, (_, index) => 'a'.repeat(index + 1));
  expect(listFixedWords([createFix('', words.join(' '))], 'kea')).toEqual(words.slice(0, 100));
});
