export * from './client';
export * from './connectivity';
export * from './files';
export * from './liveData';
export * from './observable';
export * from './presence';
export * from './transfers';
