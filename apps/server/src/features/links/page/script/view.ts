import { formatDateTime, formatSize } from '@stowgate/shared';

import type { PageGrant } from '../protocol';

const byId = <Found extends HTMLElement>(id: string): Found => document.getElementById(id) as Found;

export const form = byId<HTMLFormElement>('form');
export const cancelButton = byId('cancel');
const password = document.querySelector<HTMLInputElement>('#password');

/** What only a script can add to the page as it was sent. */
export function enhancePage(): void {
    const expiry = byId<HTMLTimeElement>('expiry');
    expiry.textContent = formatDateTime(new Date(expiry.dateTime));
    if (!password) return;

    const reveal = byId('reveal');
    reveal.hidden = false;
    reveal.addEventListener('click', () => {
        const revealing = password.type === 'password';
        password.type = revealing ? 'text' : 'password';
        reveal.setAttribute('aria-pressed', `${revealing}`);
    });
}

/** Not `disabled`, which would take the keyboard's focus away. */
export function showBusy(busy: boolean): void {
    byId('download').setAttribute('aria-disabled', `${busy}`);
}

export function showPasswordFault(fault: string): void {
    byId('fault').textContent = fault;
    password?.setAttribute('aria-invalid', `${fault !== ''}`);
    if (fault) password?.select();
}

export function showStatus(message: string, tone: 'brand' | 'success' | 'warning' | 'danger' = 'brand'): void {
    const status = byId('status');
    // Writing the same words again would have a screen reader repeat them.
    if (status.textContent !== message) status.textContent = message;
    status.dataset.tone = tone;
}

export function showGrant({ fileName, downloadsLeft, nextPress }: PageGrant): void {
    byId('name').textContent = fileName;
    byId<HTMLInputElement>('press').value = nextPress;
    byId('unfinished').hidden = true;
    if (downloadsLeft !== null) byId('left').textContent = `${downloadsLeft}`;
}

export function showProgress(receivedBytes: number, sizeBytes: number): void {
    const percent = Math.floor((receivedBytes * 100) / sizeBytes);
    byId('progress').hidden = false;
    byId<HTMLProgressElement>('bar').value = receivedBytes;
    byId('amount').textContent = `${percent}% · ${formatSize(receivedBytes)} of ${formatSize(sizeBytes)}`;
}

export function hideProgress(): void {
    byId('progress').hidden = true;
}

export function offerRestart({ grantPath }: PageGrant): void {
    byId<HTMLAnchorElement>('restart').href = grantPath;
    byId('unfinished').hidden = false;
}
