export const linkCalls = {};
export const linkCollections = {};
