import { PDFDocument, rgb, StandardFonts } from 'pdf-lib';
import { PNG } from 'pngjs';

import { DEMO_COMPANY } from './people';

const INK = rgb(0.09, 0.19, 0.31);
const SECTIONS = ['Summary', 'Scope', 'Programme', 'Costs', 'Risks', 'Next steps'];
const PARAGRAPH =
    'This section records what was agreed at the last review, what has changed since, and who is to act on it. ' +
    'Figures are estimates until the quantity surveyor has confirmed them. Send comments to the project lead by Friday.';

/** Contents that suit a file's name, so that previews and downloads have something to show. */
export async function contentsFor(name: string): Promise<Uint8Array> {
    const title = name.replace(/\.\w+$/, '');
    if (name.endsWith('.pdf')) return report(title);
    if (name.endsWith('.png')) return elevation(title.length);
    const rows = SECTIONS.map((section, index) => `${section},${(index + title.length) * 1250}`);
    return Buffer.from(name.endsWith('.csv') ? ['Item,Amount', ...rows].join('\r\n') : `${title}\n\n${PARAGRAPH}\n`);
}

async function report(title: string): Promise<Uint8Array> {
    const pdf = await PDFDocument.create();
    const bold = await pdf.embedFont(StandardFonts.HelveticaBold);
    for (const [index, section] of SECTIONS.entries()) {
        const page = pdf.addPage();
        page.drawText(DEMO_COMPANY.name, { x: 60, y: 780, size: 11, color: INK });
        page.drawText(title, { x: 60, y: 730, size: 26, font: bold, color: INK });
        page.drawText(`${index + 1}. ${section}`, { x: 60, y: 680, size: 16, font: bold });
        page.drawText(PARAGRAPH, { x: 60, y: 650, size: 12, lineHeight: 18, maxWidth: 470 });
        for (let bar = 0; bar < 8; bar += 1) {
            const height = 40 + ((bar * 53 + index * 31 + title.length * 17) % 160);
            page.drawRectangle({ x: 60 + bar * 60, y: 320, width: 44, height, color: rgb(0.36, 0.66, 1) });
        }
    }
    return pdf.save();
}

/** A row of buildings at dusk. */
function elevation(seed: number): Uint8Array {
    const picture = new PNG({ width: 1200, height: 800 });
    for (let y = 0; y < picture.height; y += 1) {
        for (let x = 0; x < picture.width; x += 1) {
            const roof = 220 + (((Math.floor(x / 200) + seed) * 137) % 320);
            const isWall = y > roof && x % 200 > 8;
            const isWindow = isWall && x % 48 > 24 && x % 200 > 24 && x % 200 < 184 && (y - roof) % 64 > 28;
            const colour = isWindow ? [247, 192, 74] : isWall ? [22, 48, 79] : [70 + y / 5, 130 + y / 12, 230 - y / 10];
            picture.data.set([...colour, 255], (y * picture.width + x) * 4);
        }
    }
    return PNG.sync.write(picture);
}
