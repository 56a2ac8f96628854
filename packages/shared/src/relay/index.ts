export const relayCalls = {};
export const relayCollections = {};
