import { randomUUID } from 'node:crypto';

import { complete, fileRef, folderRef, stage } from '../files/steps';
import { SIGNED_IN, type Actor } from './actors';
import type { CallRow, Office } from './office';

function staged({ stack, owner, newName }: Office, folderId: string, fields = {}) {
    return stage(stack, owner, 'minutes', { folderId, name: newName(), ...fields });
}

async function aFile(office: Office, folderId: string, fields = {}) {
    const upload = await staged(office, folderId, fields);
    return { ...(await complete(office.owner, upload)), versionId: upload.uploadId };
}

async function anEarlierVersion(office: Office, folderId: string) {
    const { fileId, name, versionId } = await aFile(office, folderId);
    await aFile(office, folderId, { name, onClash: 'replace' });
    return { fileId, versionId };
}

const folderForm = ({ newName }: Office, parentId: string) => ({ requestId: randomUUID(), parentId, name: newName() });

async function aFolder(office: Office, parentId: string) {
    return folderRef((await office.owner.call('createFolder', folderForm(office, parentId))).folderId);
}

async function trashed(office: Office, folderId: string) {
    const items = [fileRef(await aFile(office, folderId))];
    await office.owner.call('trashEntries', { items });
    return { items };
}

async function aLink(office: Office) {
    const { fileId } = await aFile(office, office.owner.myBoxId);
    const { linkId } = await office.owner.call('createLink', { fileId });
    return { linkId };
}

/** The same calls for a My Box and for a shared folder. */
function rowsIn(about: string, rootOf: (office: Office) => string, uploaders: Actor[], downloaders: Actor[]) {
    const row = (name: CallRow['name'], inputIn, rest: Partial<CallRow> = {}): CallRow => ({
        ...{ name, about, allowed: uploaders },
        input: (office) => inputIn(office, rootOf(office)),
        ...rest,
    });
    return [
        row(
            'requestUpload',
            ({ newName }, folderId) => ({
                items: [{ uploadId: randomUUID(), folderId, name: newName(), sizeBytes: 1 }],
            }),
            { creates: true },
        ),
        row(
            'requestDownload',
            async (office, root) => ({
                items: [{ downloadId: randomUUID(), ...(await anEarlierVersion(office, root)) }],
            }),
            { allowed: downloaders, creates: true, inertIds: ['items.0.downloadId'] },
        ),
        row(
            'findNames',
            async (office, rootId) => ({ rootId, folderId: rootId, names: [(await aFile(office, rootId)).name] }),
            { allowed: downloaders, inertIds: ['folderId'] },
        ),
        row(
            'listFolders',
            async (office, rootId) => {
                const start = { sortKey: '', id: (await aFile(office, rootId)).fileId };
                return { rootId, folderIds: [rootId], after: { folder: start, file: start } };
            },
            { allowed: downloaders, inertIds: ['folderIds.0', 'after.folder.id', 'after.file.id'] },
        ),
        row('countEntries', (_office, rootId) => ({ rootId }), { allowed: downloaders }),
        row('createFolder', folderForm, { creates: true, inertIds: ['requestId'] }),
        row('ensureFolders', ({ newName }, parentId) => ({ items: [{ parentId, name: newName() }] })),
        row('renameEntry', async (office, root) => ({ ...(await aFolder(office, root)), name: office.newName() })),
        row('moveEntries', async (office, root) => ({
            items: [await aFolder(office, root)],
            toFolderId: (await aFolder(office, root)).id,
        })),
        row('trashEntries', async (office, root) => ({ items: [fileRef(await aFile(office, root))] })),
        row('restoreEntries', trashed),
        row('purgeEntries', trashed),
        row('emptyTrash', ({ stack }, rootId) => ({ rootId, deletedUpTo: stack.clock.now() })),
        row('settleTrash', (_office, rootId) => ({ rootId })),
        row('restoreVersion', anEarlierVersion),
        row(
            'createLink',
            async (office, root) => ({ linkId: randomUUID(), fileId: (await aFile(office, root)).fileId }),
            { creates: true },
        ),
    ];
}

export const FILE_ROWS: CallRow[] = [
    ...rowsIn(
        'in a shared folder',
        ({ sharedId }) => sharedId,
        ['owner', 'groupMember'],
        ['owner', 'groupMember', 'guest'],
    ),
    ...rowsIn('in a My Box', ({ owner }) => owner.myBoxId, ['owner'], ['owner']),
    {
        name: 'completeUpload',
        allowed: ['owner'],
        input: async (office) => ({ items: [await staged(office, office.sharedId)] }),
    },
    {
        name: 'cancelUpload',
        allowed: ['owner'],
        input: async (office) => ({ items: [await staged(office, office.sharedId)] }),
    },
    {
        name: 'listUploads',
        allowed: SIGNED_IN,
        input: async (office) => ({ after: (await staged(office, office.sharedId)).uploadId }),
        inertIds: ['after'],
    },
    {
        name: 'followPath',
        allowed: ['owner', 'groupMember', 'guest'],
        async input(office) {
            const { name } = await aFile(office, office.sharedId);
            return { path: `/Shared/${office.name}/${name}`.toLowerCase() };
        },
    },
    { name: 'searchEntries', allowed: SIGNED_IN, input: ({ name }) => ({ query: name }) },
    { name: 'revokeLink', allowed: ['owner', 'admin'], input: aLink },
    {
        name: 'refreshLinks',
        allowed: ['owner', 'admin'],
        ignored: ['colleague', 'groupMember', 'otherAdmin'],
        async input(office) {
            const { linkId } = await aLink(office);
            // Out of date, so that refreshing it is a write.
            await office.stack.db.shareLinks.doc(linkId).update({ stoppedBy: 'right_lost' });
            return { linkIds: [linkId] };
        },
        inertIds: ['linkIds.0'],
    },
];
