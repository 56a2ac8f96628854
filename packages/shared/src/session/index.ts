export * from './addresses';
export * from './calls';
export * from './documents';
export * from './passwords';
export * from './resets';
export * from './signInFlow';
export * from './standing';
