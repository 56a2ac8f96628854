import {
    AUDIT_AREA_LABELS,
    changesInWords,
    DEVICE_TYPE_LABELS,
    DIRECTION_LABELS,
    LINK_RECIPIENT,
    LINK_STANDING_LABELS,
    linkStandingAt,
    LOGIN_RESULT_LABELS,
    TRANSFER_DEVICE_LABELS,
    UNREGISTERED_NETWORK,
    type DocumentOf,
    type HistoryName,
} from '@stowgate/shared';
import { spreadsheetCsv } from '@stowgate/shared/spreadsheet';

interface Viewer {
    timeZone: string;
    now: Date;
}

type Columns<Name extends HistoryName> = Record<string, (row: DocumentOf<Name>) => string | number | null>;

function columnsFor({ timeZone, now }: Viewer): { [Name in HistoryName]: Columns<Name> } {
    // Swedish spells it `2027-03-31 16:00:00`, which spreadsheets read as a date in every locale.
    const localTime = new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'medium' }).format;
    const time = { [`Time (${timeZone})`]: ({ at }: { at: Date }) => localTime(at) };
    // Local time repeats an hour each autumn.
    const exactTime = { 'Exact time': ({ at }: { at: Date }) => at.toISOString() };
    return {
        loginEvents: {
            ...time,
            Result: (row) => LOGIN_RESULT_LABELS[row.result],
            User: (row) => row.userName,
            'User ID': (row) => row.loginIdTried,
            Device: (row) => row.deviceLabel,
            'Device type': (row) => DEVICE_TYPE_LABELS[row.deviceType],
            'IP address': (row) => row.ip,
            Network: (row) => row.siteName ?? UNREGISTERED_NETWORK,
            Location: (row) => row.location,
            ...exactTime,
        },
        transferEvents: {
            ...time,
            File: (row) => row.fileName,
            Direction: (row) => DIRECTION_LABELS[row.direction],
            User: (row) => row.userName ?? LINK_RECIPIENT,
            'Device type': (row) => TRANSFER_DEVICE_LABELS[row.deviceType],
            'Size (bytes)': (row) => row.sizeBytes,
            'IP address': (row) => row.ip,
            ...exactTime,
        },
        shareLinks: {
            [`Created (${timeZone})`]: (row) => localTime(row.createdAt),
            File: (row) => row.fileName,
            User: (row) => row.createdByName,
            'Size (bytes)': (row) => row.sizeBytes,
            [`Expires (${timeZone})`]: (row) => localTime(row.expiresAt),
            Downloads: (row) => row.downloads,
            'Maximum downloads': (row) => row.maxDownloads ?? 'Unlimited',
            State: (row) => LINK_STANDING_LABELS[linkStandingAt(row, now)],
        },
        auditEvents: {
            ...time,
            Area: (row) => AUDIT_AREA_LABELS[row.area],
            Action: (row) => row.action,
            By: (row) => row.actorName,
            Subject: (row) => row.targetName,
            'IP address': (row) => row.ip,
            Changes: changesInWords,
            ...exactTime,
        },
    };
}

export function historyCsv<Name extends HistoryName>(
    history: Name,
    rows: DocumentOf<Name>[],
    viewer: Viewer,
    isFirstPage: boolean,
): string {
    const columns: Columns<Name> = columnsFor(viewer)[history];
    const records = rows.map((row) => Object.values(columns).map((cell) => cell(row)));
    return spreadsheetCsv(isFirstPage ? [Object.keys(columns), ...records] : records, isFirstPage);
}
