export const blobCalls = {};
