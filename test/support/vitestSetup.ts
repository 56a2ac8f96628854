import './quiet';

import { afterAll, vi } from 'vitest';

// Files that share a worker also share the Firebase SDKs, so none may leave a spy behind.
afterAll(() => {
    vi.restoreAllMocks();
    vi.unstubAllEnvs();
});
