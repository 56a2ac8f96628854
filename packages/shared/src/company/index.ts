export * from './documents';
export * from './networks';
