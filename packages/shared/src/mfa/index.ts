export * from './calls';
export * from './documents';
export * from './requirement';
