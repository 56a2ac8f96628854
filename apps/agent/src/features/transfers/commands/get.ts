import { connectSignedIn } from '../../../services/connection';
import { findEntry } from '../../files/services/remotePaths';
import { fetchTree } from '../services/fetchTree';
import { report } from '../services/report';

export async function get(remotePath: string, localFolder: string, { overwrite = false }): Promise<void> {
    const client = await connectSignedIn();
    report('Received', await fetchTree(client, await findEntry(client, remotePath), localFolder, overwrite));
}
