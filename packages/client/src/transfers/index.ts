export { createTransferEngine } from './engine';
export { isPassing } from './failures';
export { createHttpBlobStore } from './httpBlobStore';
export type * from './types';
