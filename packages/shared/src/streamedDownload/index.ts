export * from './page';
export * from './worker';
