import { eventCollections } from './documents';
import { rollUpCollections } from './rollUps';

export * from './calls';
export * from './documents';
export * from './histories';
export * from './labels';
export * from './rollUps';

export const auditCollections = { ...eventCollections, ...rollUpCollections };
