import { createHash, randomUUID } from 'node:crypto';

import { createFolderMaker, createTransferEngine, trashEntries } from '@stowgate/client';

import { contentsFor } from './documents';
import type { LoginId } from './people';
import { demoId, type Staff } from './seedCompany';

/** Who uploads what. A path starts with My Box or a shared folder's name. */
const FILES: Partial<Record<LoginId, string[]>> = {
    admin: ['My Box/IT budget 2027.csv', 'My Box/Security review.pdf', 'Company handbook/IT and security policy.pdf'],
    priya: ['Company handbook/Employee handbook.pdf', 'Company handbook/Forms/Expense claim.csv'],
    maya: [
        'My Box/Meeting notes.txt',
        'My Box/Timesheet January.csv',
        'My Box/Site visits/Quayside survey.pdf',
        'My Box/Sketches/North elevation.png',
        'Quayside Library/Design brief.pdf',
        'Quayside Library/Drawings/Street elevation.png',
    ],
    ingrid: ['Quayside Library/Planning statement.pdf', 'Quayside Library/Drawings/Floor plans 2.pdf'],
    kenji: ['Quayside Library/Drawings/Floor plans 10.pdf', 'Quayside Library/見積書.csv'],
    tomas: ['My Box/Payroll checklist.txt', 'Accounts/2026/Annual report.pdf', 'Accounts/Cash flow.csv'],
};

export async function seedFiles(staff: Staff): Promise<void> {
    async function put(loginId: LoginId, remotePath: string): Promise<string> {
        const { client, userId } = staff[loginId];
        const [root = '', ...folders] = remotePath.split('/');
        const name = folders.pop() ?? '';
        const rootId = root === 'My Box' ? String((await client.readDocument('users', userId))?.myBoxId) : demoId(root);
        const bytes = await contentsFor(name);
        const engine = createTransferEngine(client, {
            chunksInFlight: 1,
            randomId: randomUUID,
            sha256: (chunk) => Promise.resolve(createHash('sha256').update(chunk).digest()),
        });
        const uploaded = await engine.upload({
            uploadId: randomUUID(),
            folderId: await createFolderMaker(client)(rootId, folders),
            name,
            onClash: 'replace',
            source: {
                stat: () => Promise.resolve({ sizeBytes: bytes.length, modifiedMs: null }),
                read: (offset, length) => Promise.resolve(bytes.subarray(offset, offset + length)),
            },
        });
        return uploaded.fileId;
    }

    for (const [loginId, paths] of Object.entries(FILES)) {
        for (const remotePath of paths) await put(loginId as LoginId, remotePath);
    }

    const { client: maya } = staff.maya;
    // Twice, so that it has an earlier version.
    await put('maya', 'My Box/Fee proposal.pdf');
    const proposal = await maya.call('createLink', {
        fileId: await put('maya', 'My Box/Fee proposal.pdf'),
        maxDownloads: 3,
    });
    await (await fetch(proposal.url, { method: 'POST', body: new URLSearchParams() })).arrayBuffer();
    await maya.call('createLink', {
        fileId: await put('maya', 'My Box/Harbour view.png'),
        password: 'quayside',
        days: 30,
    });
    await trashEntries(maya, [{ kind: 'file', id: await put('maya', 'My Box/Fee proposal draft.pdf') }]);
}
