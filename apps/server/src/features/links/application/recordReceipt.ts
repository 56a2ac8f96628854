import type { ServerParts } from '../../../parts';
import type { PageReceipt } from '../page/protocol';
import { enterInLedger } from './downloadLedger';
import { findDownload } from './openGrant';

/** The page fetches ahead of the disk, so only it knows how much was checked and saved. */
export async function recordReceipt(parts: ServerParts, grantToken: string, receipt: PageReceipt): Promise<void> {
    const found = await findDownload(parts, grantToken);
    const end = Math.min(receipt.savedBytes, found.download.spentBytes, found.link.sizeBytes);
    const progress = { reached: { start: 0, end }, running: receipt.running };
    await enterInLedger(parts, found, { spendBytes: 0, progress });
}
