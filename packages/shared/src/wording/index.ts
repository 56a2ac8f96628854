export * from './counts';
export * from './dates';
export * from './sizes';
