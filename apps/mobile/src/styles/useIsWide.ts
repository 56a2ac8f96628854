import { useWindowDimensions } from 'react-native';

import { WIDE_FROM_PT } from './tokens';

export function useIsWide(): boolean {
    return useWindowDimensions().width >= WIDE_FROM_PT;
}
