import { PDFDocument, rgb } from 'pdf-lib';

/** A picture of 2 by 1 pixels. */
export const TINY_PNG = Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAIAAAABCAYAAAD0In+KAAAAEUlEQVR4AWOMWfH/v7D1IQYAFQAEFMpB/lQAAAAASUVORK5CYII=',
    'base64',
);

/** Each page has a blue band across its top and the words "Chapter N". `attachment` only makes the file larger. */
export async function samplePdf(pageCount: number, attachment?: Uint8Array) {
    const pdf = await PDFDocument.create();
    for (let number = 1; number <= pageCount; number += 1) {
        const page = pdf.addPage([595, 842]);
        page.drawRectangle({ x: 0, y: 742, width: 595, height: 100, color: rgb(0, 0, 1) });
        page.drawText(`Chapter ${number}`, { x: 60, y: 660, size: 40 });
    }
    pdf.addJavaScript('onOpen', 'app.alert("ran")');
    if (attachment) await pdf.attach(attachment, 'attachment.bin');
    return pdf.save();
}
