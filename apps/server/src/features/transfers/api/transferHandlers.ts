import type { Handlers } from '../../../api/handlers';
import { requestDownload } from '../application/requestDownload';

export const transferHandlers = { requestDownload } satisfies Partial<Handlers>;
