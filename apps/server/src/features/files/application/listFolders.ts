import {
    listedFileSchema,
    listedFolderSchema,
    type CallInput,
    type CallOutput,
    type ListedItem,
} from '@stowgate/shared';
import { FieldPath } from 'firebase-admin/firestore';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';
import { openFolder } from './access';
import { entriesIn } from './standing';

const PAGE_ROWS = 2_000;
const LISTS = {
    folder: { list: 'folders', parentField: 'parentId', schema: listedFolderSchema },
    file: { list: 'files', parentField: 'folderId', schema: listedFileSchema },
} as const;

type Listing = CallOutput<'listFolders'>;
type Cursor = NonNullable<Listing['next']>['file'];

export async function listFolders(
    parts: ServerParts,
    { user }: Caller,
    wanted: CallInput<'listFolders'>,
): Promise<Listing> {
    await openFolder(parts, user, wanted.rootId, 'view');
    const [folders, files] = await Promise.all([pageOf(parts, 'folder', wanted), pageOf(parts, 'file', wanted)]);
    const rows = [...folders.rows, ...files.rows];
    return folders.next || files.next ? { rows, next: { folder: folders.next, file: files.next } } : { rows };
}

async function pageOf(
    { db }: ServerParts,
    kind: ListedItem['kind'],
    { rootId, folderIds, after }: CallInput<'listFolders'>,
): Promise<{ rows: Listing['rows']; next: Cursor }> {
    const cursor = after?.[kind];
    if (cursor === null) return { rows: [], next: null };
    const { list, parentField, schema } = LISTS[kind];
    const live = entriesIn(db, list).withConverter(null).where('rootId', '==', rootId).where('deletedAt', '==', null);
    const children = (folderIds ? live.where(parentField, 'in', folderIds) : live)
        .orderBy('sortKey')
        .orderBy(FieldPath.documentId())
        .select(parentField, 'sortKey', ...Object.keys(schema.shape))
        .limit(PAGE_ROWS);
    const { docs } = await (cursor ? children.startAfter(cursor.sortKey, cursor.id) : children).get();
    const last = docs[PAGE_ROWS - 1];
    return {
        rows: docs
            .filter(({ id }) => id !== rootId)
            .map((row) => ({
                folderId: String(row.get(parentField)),
                item: schema.parse({ ...row.data(), kind }),
            })),
        next: last ? { sortKey: String(last.get('sortKey')), id: last.id } : null,
    };
}
