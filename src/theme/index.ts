export * from './colors';
export * from './effects';
export * from './layout';
export * from './typography';
