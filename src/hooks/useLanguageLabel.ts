import { useTranslation } from 'react-i18next';

import type { Dialect } from '../dialect/dialects';
import type { Language } from '../text/languages';

/** Returns "English", or "Kriolu · Fogo" with the name of `dialect`. */
export function useLanguageLabel(language: Language, dialect: Dialect): string {
  const { t } = useTranslation();
  return language === 'en'
    ? t('common.languages.en')
    : t('dialect.kriolu', { dialect: t(`dialect.names.${dialect}`) });
}
