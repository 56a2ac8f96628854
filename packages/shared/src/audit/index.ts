export * from './documents';
export const auditCalls = {};
