import fc from 'fast-check';

import { createRound, gradeCard, MAX_ROUND_SIZE } from '../../src/guides/practice';

function createCards(cardCount) {
  return Array.from({ length: cardCount }, (_, index) => ({
    id: String(index),
    english: `English ${index}`,
    kriolu: `Kriolu ${index}`,
    dialect: 'santiago' as const,
    note: null,
  }));
}

test('a round from 10,000 cards has MAX_ROUND_SIZE distinct cards', () => {
  expect(new Set(createRound(createCards(10_000)).queue).size).toBe(MAX_ROUND_SIZE);
});

test('a missed card returns after three other cards', () => {
  const round = createRound(createCards(10));
  expect(gradeCard(round, false).queue.indexOf(round.queue[0])).toBe(3);
});

test('a card that is missed twice is listed once', () => {
  const round = createRound(createCards(1));
  expect(gradeCard(gradeCard(round, false), false).missedCards).toEqual(round.queue);
});

test('a round finishes only after each card is recalled exactly once', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: MAX_ROUND_SIZE }), fc.array(fc.boolean()), (cardCount, grades) => {
      const cards = createCards(cardCount);
      const recalledIds = [];
      let round = createRound(cards);
      for (let index = 0; round.queue.length > 0; index += 1) {
        const isRecalled = grades[index] ?? true;
        if (isRecalled) recalledIds.push(round.queue[0].id);
        round = gradeCard(round, isRecalled);
      }
      expect(recalledIds.sort()).toEqual(cards.map(({ id }) => id).sort());
    }),
    { seed: 1 },
  );
});
