import type { TextStyle } from 'react-native';

const USUAL_FONT_PX = 16;
/** The browser's font size setting, which React Native for Web ignores. */
const SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_PX;

export function useTextScale(): number {
    return SCALE;
}

export function scaledText(style: TextStyle & { fontSize: number }, maxScale?: number | null): TextStyle {
    const scale = Math.min(SCALE, maxScale ?? SCALE);
    return { ...style, fontSize: style.fontSize * scale, lineHeight: style.lineHeight && style.lineHeight * scale };
}
