export * from './entries';
export * from './folders';
export * from './queries';
