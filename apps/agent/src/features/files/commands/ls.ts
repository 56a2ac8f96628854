import type { CallClient } from '@stowgate/client';
import { formatDateTime, formatSize } from '@stowgate/shared';

import { connectSignedIn } from '../../../services/connection';
import { printResult } from '../../../terminal/output';
import { createFolderReader } from '../services/folderReader';
import { findPlace } from '../services/remotePaths';

const SIZE_COLUMNS = 8;
const DATE_COLUMNS = 18;

interface Line {
    name: string;
    kind: 'file' | 'folder';
    sizeBytes: number;
    updatedAt?: Date;
}

export async function ls(remotePath: string, options: { json?: boolean }): Promise<void> {
    const lines = await linesAt(await connectSignedIn(), remotePath);
    if (options.json) {
        return printResult(JSON.stringify(lines.map(({ name, kind, sizeBytes }) => ({ name, kind, sizeBytes }))));
    }
    for (const { name, kind, sizeBytes, updatedAt } of lines) {
        const size = (kind === 'file' ? formatSize(sizeBytes) : '-').padStart(SIZE_COLUMNS);
        const facts = updatedAt ? `${size}  ${formatDateTime(updatedAt).padStart(DATE_COLUMNS)}  ` : '';
        printResult(`${facts}${name}${kind === 'folder' ? '/' : ''}`);
    }
}

async function linesAt(client: CallClient, remotePath: string): Promise<Line[]> {
    const place = await findPlace(client, remotePath);
    if (place.kind === 'signpost') return place.names.map((name) => ({ name, kind: 'folder', sizeBytes: 0 }));
    const items = place.kind === 'file' ? [place] : await createFolderReader(client, place.rootId).list(place.id);
    return items.map((item) => ({ sizeBytes: 0, ...item }));
}
