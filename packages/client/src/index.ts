export * from './callClient';
export type { Client } from './client';
export * from './connectivity';
export * from './files';
export type * from './liveData';
export * from './observable';
export * from './pcDownload';
export * from './transfers';
