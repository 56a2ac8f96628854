export * from './blobStore';
export * from './calls';
export * from './chunks';
export * from './documents';
