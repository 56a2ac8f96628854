import { CHUNK_BYTES } from '@stowgate/shared';
import type { StreamedDownload } from '@stowgate/shared/streamedDownload';

import { PAGE_ASSETS } from './assets';
import type { PageGrant } from './protocol';
import { ask, Refused } from './script/ask';
import { openDisk, streamToDisk } from './script/streamToDisk';
import * as view from './script/view';

/** A small file can be done between the two clicks of a double click. */
const BUSY_AT_LEAST_MS = 1_000;
const KEEP_OPEN = 'Downloading. Keep this page open until it has finished.';

const workerUrl = new URL(PAGE_ASSETS.serviceWorker, (document.currentScript as HTMLScriptElement).src).href;
let busy = false;

view.enhancePage();
view.form.addEventListener('submit', (event) => {
    event.preventDefault();
    if (!busy) void onPress();
});

async function onPress(): Promise<void> {
    view.showBusy((busy = true));
    view.showPasswordFault('');
    view.showStatus('');
    const pause = new Promise((resolve) => setTimeout(resolve, BUSY_AT_LEAST_MS));
    await Promise.all([requestGrant().then(download, explainRefusal), pause]);
    view.showBusy((busy = false));
}

async function requestGrant(): Promise<PageGrant> {
    const fields = [...new FormData(view.form)].map(([name, value]) => [name, String(value)]);
    const response = await ask(location.pathname, { method: 'POST', body: new URLSearchParams(fields) });
    return (await response.json()) as PageGrant;
}

function explainRefusal(error: unknown): void {
    if (!(error instanceof Refused)) view.showStatus("Can't reach server, retry", 'danger');
    else if (error.refusal.concernsPassword) view.showPasswordFault(error.refusal.heading);
    else if (error.status >= 500) view.showStatus(error.message, 'danger');
    // The link has closed since this page was loaded, and its address now says why.
    else location.reload();
}

async function download(grant: PageGrant): Promise<void> {
    view.showGrant(grant);
    const disk = grant.sizeBytes > CHUNK_BYTES ? await openDisk(workerUrl, grant) : null;
    if (disk) return downloadWithProgress(grant, disk);
    view.showStatus("Your download has started. You will find the file in your browser's downloads.", 'success');
    location.assign(grant.grantPath);
}

async function downloadWithProgress(grant: PageGrant, disk: StreamedDownload): Promise<void> {
    const running = new AbortController();
    const { signal } = running;
    view.cancelButton.addEventListener('click', () => running.abort(), { signal });
    addEventListener('beforeunload', (event) => event.preventDefault(), { signal });

    function onProgress(receivedBytes: number): void {
        if (signal.aborted) return;
        view.showStatus(KEEP_OPEN);
        view.showProgress(receivedBytes, grant.sizeBytes);
    }
    function onTrouble(): void {
        if (!signal.aborted)
            view.showStatus('The connection was lost. The download goes on when it is back.', 'warning');
    }

    try {
        onProgress(0);
        await streamToDisk(grant, disk, { signal, onProgress, onTrouble });
        view.showStatus('Download complete. The file was checked and arrived unchanged.', 'success');
    } catch (error) {
        view.showStatus(error instanceof Refused ? error.message : 'The download was stopped.', 'danger');
        if (!(error instanceof Refused)) view.offerRestart(grant);
    } finally {
        running.abort();
        view.hideProgress();
    }
}
