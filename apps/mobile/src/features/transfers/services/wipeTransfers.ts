import { downloadedFiles } from '../../../services/downloadedFiles';
import { pickedFiles } from '../../../services/pickedFiles';
import { forgetQueues } from './queueStorage';

export async function wipeTransfers(): Promise<void> {
    try {
        downloadedFiles.removeAllBut([]);
        pickedFiles.releaseAllBut([]);
    } finally {
        await forgetQueues();
    }
}
