import { useState } from 'react';

import { listPhrases } from '../../../guides/guides';
import { createRound, gradeCard, type PracticeCard } from '../../../guides/practice';
import type { RootStackParamList } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import type { Stores } from '../../../stores/createStores';
import { getFavoriteTexts } from '../../../stores/favoritesStore';
import { useStores } from '../../../stores/StoresContext';

type PracticeParams = RootStackParamList['Practice'];

function listCards(params: PracticeParams, { favorites }: Stores): PracticeCard[] {
  if (params.source === 'favorites') {
    return favorites.getState().records.map((favorite) => ({
      ...getFavoriteTexts(favorite),
      id: favorite.id,
      dialect: favorite.dialect,
      note: null,
    }));
  }
  const { lessonId, dialect } = params;
  return listPhrases(lessonId).map((phrase) => ({ ...phrase, kriolu: phrase.kriolu[dialect], dialect }));
}

export function usePractice(params: PracticeParams) {
  const stores = useStores();
  const { haptics } = useServices();
  const [round, setRound] = useState(() => createRound(listCards(params, stores)));
  const [isRevealed, setIsRevealed] = useState(false);

  return {
    round,
    isRevealed,
    revealAnswer: () => setIsRevealed(true),
    restartRound: () => setRound(createRound(listCards(params, stores))),
    gradeAnswer: (isRecalled: boolean) => {
      const nextRound = gradeCard(round, isRecalled);
      setRound(nextRound);
      setIsRevealed(false);
      if (nextRound.queue.length > 0) return;
      haptics.play('success');
      if (params.source === 'lesson') stores.progress.markPracticed(params.lessonId);
    },
  };
}
