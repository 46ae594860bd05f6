export * from './colors';
export * from './effects';
export * from './illustration';
export * from './layout';
export * from './typography';
