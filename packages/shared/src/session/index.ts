export * from './calls';
export * from './documents';
export * from './passwords';
export * from './standing';
