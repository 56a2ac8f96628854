import type { z } from 'zod';

import { adminCalls } from './admin';
import { auditCalls, auditCollections } from './audit';
import { blobCalls, blobCollections } from './blobs';
import { companyCollections } from './company';
import { configCalls } from './core';
import { fileCalls, fileCollections } from './files';
import { linkCalls, linkCollections } from './links';
import { mfaCalls, mfaCollections } from './mfa';
import { relayCalls, relayCollections } from './relay';
import { sessionCalls, sessionCollections } from './session';
import { userImportCalls } from './userImport';

/** Every Firestore collection, with the schema of its documents. */
export const collections = {
    ...auditCollections,
    ...blobCollections,
    ...companyCollections,
    ...fileCollections,
    ...linkCollections,
    ...mfaCollections,
    ...relayCollections,
    ...sessionCollections,
};

export type CollectionName = keyof typeof collections;
export type DocumentOf<Name extends CollectionName> = z.output<(typeof collections)[Name]>;

export function parseDocument<Name extends CollectionName>(collection: Name, data: unknown): DocumentOf<Name> {
    return collections[collection].parse(data) as DocumentOf<Name>;
}

/** Every callable, with who may call it and what goes in and out. */
export const calls = {
    ...adminCalls,
    ...auditCalls,
    ...blobCalls,
    ...configCalls,
    ...fileCalls,
    ...linkCalls,
    ...mfaCalls,
    ...relayCalls,
    ...sessionCalls,
    ...userImportCalls,
};

export type CallName = keyof typeof calls;
export type CallAccess<Name extends CallName> = (typeof calls)[Name]['access'];
/** What a client sends. */
export type CallRequest<Name extends CallName> = z.input<(typeof calls)[Name]['input']>;
/** What a handler receives, with defaults filled in. */
export type CallInput<Name extends CallName> = z.output<(typeof calls)[Name]['input']>;
export type CallOutput<Name extends CallName> = z.output<(typeof calls)[Name]['output']>;
