export * from './calls';
export * from './documents';
export * from './receipts';
export * from './standing';
