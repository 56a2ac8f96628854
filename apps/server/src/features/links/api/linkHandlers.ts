import type { Handlers } from '../../../api/handlers';
import { createLink } from '../application/createLink';
import { refreshLinks } from '../application/refreshLinks';
import { revokeLink } from '../application/revokeLink';

export const linkHandlers = { createLink, refreshLinks, revokeLink } satisfies Partial<Handlers>;
