import { useWindowDimensions } from 'react-native';

import { useTextScale } from './textScale';
import { WIDE_FROM_PT } from './tokens';

/** Larger text needs a window that is wider by as much. */
export function useIsWide(fromPt = WIDE_FROM_PT): boolean {
    return useWindowDimensions().width >= fromPt * Math.max(useTextScale(), 1);
}
