export { createTransferEngine } from './engine';
export { createHttpBlobStore } from './httpBlobStore';
export type * from './types';
