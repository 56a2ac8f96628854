import { create as contentDisposition } from 'content-disposition';

/** A stored file is never shown on our origin, whatever it holds: it is always bytes to save. */
export function attachmentHeaders(fileName: string): Record<string, string> {
    return { 'content-type': 'application/octet-stream', 'content-disposition': contentDisposition(fileName) };
}
