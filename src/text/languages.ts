export const LANGUAGES = ['en', 'kea'] as const;

export type Language = (typeof LANGUAGES)[number];

export function getOtherLanguage(language: Language): Language {
  return language === 'en' ? 'kea' : 'en';
}
