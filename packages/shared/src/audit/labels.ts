import { DEVICE_TYPE_LABELS } from '../session';
import type { AuditArea, AuditEvent, Direction, LoginResult, TransferEvent } from './documents';

export const UNREGISTERED_NETWORK = 'unregistered';
export const LINK_RECIPIENT = 'Link recipient';

export const LOGIN_RESULT_LABELS: Record<LoginResult, string> = {
    success: 'Success',
    bad_password: 'Wrong password',
    locked: 'Locked',
    device_denied: 'Device denied',
    network_denied: 'Network denied',
    throttled: 'Too many tries',
    password_expired: 'Password expired',
    bad_code: 'Wrong code',
    code_required: 'Code asked for',
    device_pending: 'Still pending',
};

export const DIRECTION_LABELS: Record<Direction, string> = { upload: 'Upload', download: 'Download' };

export const TRANSFER_DEVICE_LABELS: Record<TransferEvent['deviceType'], string> = {
    ...DEVICE_TYPE_LABELS,
    link: 'Link',
};

export const AUDIT_AREA_LABELS: Record<AuditArea, string> = {
    users: 'Users',
    locks: 'Locks',
    groups: 'Groups',
    grants: 'Grants',
    policy: 'Policy',
    devices: 'Devices',
    files: 'Files',
    links: 'Links',
    exports: 'Exports',
};

/** Each fact of an action as "old → new", or as the one value that it has. */
export function changesOf({ before, after }: Pick<AuditEvent, 'before' | 'after'>): Record<string, string> {
    const changes = Object.keys({ ...before, ...after }).map((label): [string, string] => {
        const [old, current] = [before[label], after[label]];
        if (current === undefined) return [label, `was ${old}`];
        return [label, old === undefined || old === current ? current : `${old} → ${current}`];
    });
    return Object.fromEntries(changes);
}

export function changesInWords(event: AuditEvent): string {
    return Object.entries(changesOf(event))
        .map((change) => change.join(': '))
        .join('; ');
}
