import { idSchema } from '@stowgate/shared';
import { z } from 'zod';

import type { Caller } from '../../../api/caller';
import type { ServerParts } from '../../../parts';

const ticketSchema = z.object({ fileId: idSchema, storageRef: idSchema });
type Ticket = z.output<typeof ticketSchema>;

/** Sealed rather than stored, so that a download costs one write: its row in the log. */
export function issueTicket({ keys }: ServerParts, caller: Caller, ticket: Ticket): string {
    const { keyId, data } = keys.seal(Buffer.from(JSON.stringify(ticket)), contextOf(caller));
    return `${encodeURIComponent(keyId)}:${data}`;
}

/** Null for anything that was not issued to this session. */
export function readTicket({ keys }: ServerParts, caller: Caller, text: string): Ticket | null {
    const [keyId = '', data = ''] = text.split(':');
    try {
        const opened = keys.open({ keyId: decodeURIComponent(keyId), data }, contextOf(caller));
        return ticketSchema.parse(JSON.parse(opened.toString()));
    } catch {
        return null;
    }
}

function contextOf({ session }: Caller): string {
    return `downloads/${session.id}`;
}
