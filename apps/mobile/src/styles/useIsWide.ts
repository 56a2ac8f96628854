import { useWindowDimensions } from 'react-native';

import { useTextScale } from './textScale';
import { WIDE_FROM_PT } from './tokens';

/** Larger text needs windows and columns that are wider by as much. */
export function useWidthScale(): number {
    return Math.max(useTextScale(), 1);
}

export function useIsWide(fromPt = WIDE_FROM_PT): boolean {
    return useWindowDimensions().width >= fromPt * useWidthScale();
}
