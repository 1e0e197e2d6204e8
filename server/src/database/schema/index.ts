export * from './accounts';
export * from './clients';
export * from './facts';
export * from './notes';
export * from './questions';
export * from './recordings';
export * from './taskChanges';
export * from './tasks';
