export * from './calls';
export * from './documents';
export * from './names';
export * from './rights';
export * from './uploads';
