const encoder = new TextEncoder();

export function byteLength(text: string): number {
    return encoder.encode(text).length;
}

/** Lower case alone gives a capital sigma one of two forms, by its place in the word. */
export function withoutCase(text: string): string {
    return text.toLowerCase().replaceAll('ς', 'σ');
}

/** Also turns full-width letters and ligatures into plain ones. */
export function withoutAccents(text: string): string {
    return text
        .normalize('NFKD')
        .replace(/[\u0300-\u036f]|\ufe0f/g, '')
        .normalize('NFC');
}
