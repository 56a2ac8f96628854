import { useWindowDimensions, type TextStyle } from 'react-native';

/** How many times larger than usual the reader wants text. */
export function useTextScale(): number {
    return useWindowDimensions().fontScale;
}

/** A phone scales text by itself. */
export function scaledText(style: TextStyle & { fontSize: number }, _maxScale?: number | null): TextStyle {
    return style;
}
