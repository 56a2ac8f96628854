export * from './calls';
export * from './documents';
export * from './messages';
export * from './presence';
