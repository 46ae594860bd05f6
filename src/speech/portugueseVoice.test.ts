import fc from 'fast-check';

import { loadDictionary } from '../dictionary/dictionary';
import { findPortugueseVoice, respellForPortuguese } from './portugueseVoice';

test.each([
  ['N kre bai kaza', 'um crê bai caza'],
  ['merkadu y leti', 'mercado i lete'],
  ['txeu pexi', 'tcheu peche'],
  ['kabésa', 'cabéssa'],
  ['algen ki sigi', 'alguém qui sigue'],
  ['ténpu bon manhan', 'témpo bom manhã'],
  ['Djuda-m, odja-l!', 'djuda-me, odjal!'],
  ['korasãu', 'corassão'],
  ['kafe\u0301 18:45 🙏🏽', 'café 18:45 🙏🏽'],
])('respells "%s" as "%s"', (text, expected) => {
  expect(respellForPortuguese(text)).toBe(expected);
});

test('leaves no k or x in a bundled form', () => {
  fc.assert(
    fc.property(fc.constantFrom(...loadDictionary().entries), ({ kriolu }) => {
      expect(respellForPortuguese(Object.values(kriolu).join(' '))).not.toMatch(/[kx]/);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  [['en-US', 'pt-BR', 'pt-PT'], 'pt-PT'],
  [['en-US', 'pt-BR'], 'pt-BR'],
  [['en-US'], undefined],
])('among %j the voice is %s', (languages, expected) => {
  const voices = languages.map((language) => ({ identifier: language, language }));
  expect(findPortugueseVoice(voices)?.language).toBe(expected);
});

test('skips a voice that needs a connection', () => {
  expect(findPortugueseVoice([{ identifier: 'pt-pt-x-jfb-network', language: 'pt-PT' }])).toBeUndefined();
});
