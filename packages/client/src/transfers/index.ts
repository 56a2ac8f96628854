export { createTransferEngine, FILES_AT_ONCE } from './engine';
export { isPassing } from './failures';
export { createHttpBlobStore } from './httpBlobStore';
export type * from './types';
