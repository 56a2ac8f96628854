import { byteCountSchema } from '@stowgate/shared';
import { z } from 'zod';

/** What the page's script gets for a press, where a plain form is redirected. */
export interface PageGrant {
    grantPath: string;
    fileName: string;
    sizeBytes: number;
    checksum: string;
    downloadsLeft: number | null;
    /** Makes the next press a download of its own. */
    nextPress: string;
}

export interface PageRefusal {
    heading: string;
    advice: string;
    concernsPassword: boolean;
}

export const pageReceiptSchema = z.object({ savedBytes: byteCountSchema, running: z.boolean() });
export type PageReceipt = z.output<typeof pageReceiptSchema>;
