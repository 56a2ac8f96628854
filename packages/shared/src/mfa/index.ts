export const mfaCalls = {};
export const mfaCollections = {};
