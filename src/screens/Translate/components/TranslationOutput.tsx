import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/Banner';
import { useIsOnline } from '../../../hooks/useIsOnline';
import type { Translation } from '../../../stores/translationStore';
import { ResultCard } from './ResultCard';
import { ResultSkeleton } from './ResultSkeleton';

interface TranslationOutputProps {
  translation: Translation;
  onRetry: () => void;
}

export function TranslationOutput({ translation, onRetry }: TranslationOutputProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  switch (translation.status) {
    case 'pending':
      return <ResultSkeleton />;
    case 'done':
      return <ResultCard translation={translation} />;
    case 'failed':
      return (
        <Banner
          tone="error"
          title={t('translate.failed')}
          message={t(`common.failures.${translation.failureReason ?? 'server'}`)}
          action={isOnline ? { label: t('common.retry'), onPress: onRetry } : undefined}
        />
      );
  }
}
