import express, { type Express } from 'express';

import type { ServerParts } from '../../../parts';

export function linksEndpoint(_parts: ServerParts): Express {
    return express();
}
