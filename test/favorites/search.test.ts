import { searchFavorites } from '../../src/favorites/search';
import { createFavorite } from '../support/records';

const sentence = createFavorite(2, { snapshotSource: 'Don’t look! 🙈', snapshotTarget: 'Ka bu óia!' });
const entry = createFavorite(1, { snapshotSource: 'teamwork', snapshotTarget: 'djunta-mon' });

test.each([
  ['óia', [sentence]],
  ['OIA', [sentence]],
  ['o\u0301ia', [sentence]],
  ["don't", [sentence]],
  ['dont', [sentence]],
  [' Look? ', [sentence]],
  ['oia look', [sentence]],
  ['🙈', [sentence]],
  ['djuntamon', [entry]],
  ['djunta mon', [entry]],
  ['', [sentence, entry]],
  ['look teamwork', []],
  ['(*[', []],
])('the query %j selects its matches', (query, expected) => {
  expect(searchFavorites([sentence, entry], query)).toEqual(expected);
});
