export const DIALECTS = ['santiago', 'fogo', 'barlavento'] as const;

export type Dialect = (typeof DIALECTS)[number];

export const DEFAULT_DIALECT: Dialect = 'santiago';
