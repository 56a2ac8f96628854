import './quiet';

import { afterAll, vi } from 'vitest';

// Files that share a worker share only the installed packages: no spy, and no module of ours with a stack in it.
afterAll(() => {
    vi.restoreAllMocks();
    vi.unstubAllEnvs();
    vi.resetModules();
});
