export * from './clientConfig';
export * from './defineCall';
export * from './fields';
export * from './refusal';
export * from './refusalSchema';
