import { chunkCount, chunkRange, DIGEST_HEADER, type ByteRange } from '@stowgate/shared';
import { Router, type Request, type Response } from 'express';

import type { ServerParts } from '../../../parts';
import { readBlob } from '../../blobs/application/readBlob';
import { readChunk } from '../../blobs/application/readChunk';
import { openGrant } from '../application/openGrant';
import { recordReceipt } from '../application/recordReceipt';
import { attachmentHeaders } from '../domain/attachment';
import { requestedRange } from '../domain/byteRanges';
import { rangeBar, type Grant } from '../domain/grant';
import { LinkRefusal } from '../domain/linkRefusal';
import { pageReceiptSchema } from '../page/protocol';
import { streamGrant } from './streamGrant';

/** A grant's own address is the file, for any HTTP client. Its chunks and its receipt are for the page's script. */
export function grantRoutes(parts: ServerParts): Router {
    return Router()
        .get('/:token', async (request, response) => {
            await sendFile(parts, await openGrant(parts, request.params.token), request, response);
        })
        .get('/:token/chunks/:index', async ({ params }, response) => {
            await sendChunk(parts, await openGrant(parts, params.token), Number(params.index), response);
        })
        .post('/:token/receipt', async (request, response) => {
            const receipt = pageReceiptSchema.safeParse(request.body);
            if (receipt.success) await recordReceipt(parts, request.params.token, receipt.data);
            response.sendStatus(receipt.success ? 204 : 400);
        });
}

async function sendFile(parts: ServerParts, grant: Grant, request: Request, response: Response): Promise<void> {
    const { fileName, sizeBytes, checksum } = grant.link;
    const etag = `"${checksum}"`;
    const headers = { ...attachmentHeaders(fileName), 'accept-ranges': 'bytes', etag };
    const {
        'if-match': ifMatch = '*',
        'if-none-match': ifNoneMatch = '',
        'if-range': ifRange = etag,
    } = request.headers;
    if (!listsTag(ifMatch, etag)) return void response.writeHead(412).end();
    if (listsTag(ifNoneMatch.replaceAll('W/', ''), etag)) return void response.writeHead(304, { etag }).end();

    const rangeApplies = request.method === 'GET' && ifRange === etag;
    const asked = requestedRange(rangeApplies ? request.headers.range : undefined, sizeBytes);
    if (asked === 'unsatisfiable')
        return void response.writeHead(416, { 'content-range': `bytes */${sizeBytes}` }).end();

    const range = asked === 'whole' ? { start: 0, end: sizeBytes } : asked;
    if (request.method === 'GET') requireSendable(parts, grant, range);
    const head =
        asked === 'whole'
            ? { status: 200, headers }
            : {
                  status: 206,
                  headers: { ...headers, 'content-range': `bytes ${range.start}-${range.end - 1}/${sizeBytes}` },
              };
    const pieces = readBlob(parts, grant.blob, range);
    await streamGrant(parts, grant, { ...head, range, pieces, receipted: false }, response);
}

async function sendChunk(parts: ServerParts, grant: Grant, index: number, response: Response): Promise<void> {
    const { sizeBytes } = grant.link;
    if (!Number.isInteger(index) || index < 0 || index >= chunkCount(sizeBytes)) throw new LinkRefusal('unknown');
    const range = chunkRange(sizeBytes, index);
    requireSendable(parts, grant, range);
    const { bytes, digest } = await readChunk(parts, grant.blob, index);
    const headers = { ...attachmentHeaders(`chunk-${index}`), [DIGEST_HEADER]: digest };
    await streamGrant(parts, grant, { status: 200, headers, range, pieces: [bytes], receipted: true }, response);
}

function requireSendable({ clock }: ServerParts, grant: Grant, range: ByteRange): void {
    const bar = rangeBar(grant, range, clock.now());
    if (bar) throw new LinkRefusal(bar);
}

function listsTag(header: string, etag: string): boolean {
    return header.split(',').some((tag) => ['*', etag].includes(tag.trim()));
}
