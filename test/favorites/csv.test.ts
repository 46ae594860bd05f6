import fc from 'fast-check';

import { formatFavoritesCsv } from '../../src/favorites/csv';
import { createFavorite } from '../support/records';

const parseQuotedFields = (csv: string) =>
  [...csv.matchAll(/"((?:[^"]|"")*)"(?:,|\r\n)/g)].map(([, field]) => field.replaceAll('""', '"'));

const exportFields = (fields) => parseQuotedFields(formatFavoritesCsv([createFavorite(1, fields)]));

test("the file has a byte order mark, Anki's headers and one row for each favorite", () => {
  expect(
    formatFavoritesCsv([createFavorite(2, { dialect: 'fogo' }), createFavorite(1)]).split('\r\n'),
  ).toEqual([
    '\uFEFF#separator:Comma',
    '#html:false',
    '#English,Kriolu,Dialect',
    '"source 2","target 2","fogo"',
    '"source 1","target 1","santiago"',
    '',
  ]);
});

test('English is the first column for a translation from Kriolu too', () => {
  const fields = exportFields({ sourceLang: 'kea', snapshotSource: 'pexi', snapshotTarget: 'fish' });
  expect(fields).toEqual(['fish', 'pexi', 'santiago']);
});

test.each(['=1+1', '+238 991 23 45', '-5 degrees', '@maria', ' =1+1', '\t=1+1', '\r\n=1+1', '＝1+1'])(
  '%j is exported as text in both columns',
  (text) => {
    const fields = exportFields({ snapshotSource: text, snapshotTarget: text });
    expect(fields).toEqual([`'${text}`, `'${text}`, 'santiago']);
  },
);

test('quotes, commas, line breaks and emoji survive a round trip', () => {
  const unit = fc.constantFrom('"', ',', ';', '\n', '\r', '\t', '=', '#', 'ó', '🙏🏽', '<b>');
  const textArbitrary = fc.string({ unit }).map((text) => `a${text}`);
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (snapshotSource, snapshotTarget) => {
      expect(exportFields({ snapshotSource, snapshotTarget })).toEqual([
        snapshotSource,
        snapshotTarget,
        'santiago',
      ]);
    }),
    { seed: 1 },
  );
});
