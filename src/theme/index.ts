export * from './layout';
export * from './palette';
export * from './typography';
export * from './usePalette';
