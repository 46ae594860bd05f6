import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import type { Translation } from '../../../stores/translationStore';

/** Says which words the translator guessed, and which it left untranslated. */
export function WordNotices({ translation }: { translation: Translation }) {
  const { t } = useTranslation();
  const message = (['unknownWords', 'guessedWords'] as const)
    .filter((kind) => translation[kind].length > 0)
    .map((kind) =>
      t(`translate.${kind}`, { count: translation[kind].length, words: translation[kind].join(', ') }),
    )
    .join('\n');
  return message !== '' && <Banner tone="info" message={message} />;
}
