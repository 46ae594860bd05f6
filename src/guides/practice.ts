import type { Dialect } from '../dialect/dialects';

export const MAX_ROUND_SIZE = 20;
/** The number of other cards that come before a missed card returns. */
const RETRY_DISTANCE = 3;

export interface PracticeCard {
  id: string;
  english: string;
  kriolu: string;
  dialect: Dialect;
  note: string | null;
}

export interface PracticeRound {
  /** The cards still to recall, the current one first. It is empty once the round is finished. */
  queue: PracticeCard[];
  missedCards: PracticeCard[];
  cardCount: number;
}

/** Starts a round with up to `MAX_ROUND_SIZE` of `cards`, drawn at random. */
export function createRound(cards: readonly PracticeCard[]): PracticeRound {
  const remainingCards = [...cards];
  const cardCount = Math.min(cards.length, MAX_ROUND_SIZE);
  const queue = Array.from({ length: cardCount }).flatMap(() =>
    remainingCards.splice(Math.floor(Math.random() * remainingCards.length), 1),
  );
  return { queue, missedCards: [], cardCount };
}

export function gradeCard(round: PracticeRound, isRecalled: boolean): PracticeRound {
  const [card, ...queue] = round.queue;
  if (!card || isRecalled) return { ...round, queue };
  return {
    ...round,
    queue: [...queue.slice(0, RETRY_DISTANCE), card, ...queue.slice(RETRY_DISTANCE)],
    missedCards: [...new Set([...round.missedCards, card])],
  };
}
