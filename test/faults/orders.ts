/** The headers by which a request tells the test's entry point what is to befall it. */
export const ORDERS = { storeFault: 'x-store-fault', doomedPid: 'x-doomed-pid', dieAfterMs: 'x-die-after-ms' };

/** Answers once every request that the instance had begun is over. */
export const SETTLED_PATH = '/settled';
