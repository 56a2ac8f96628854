import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { colors } from '../styles/tokens';

/** A box stowed under a gate. */
export function Logo({ size }: { size: number }): ReactElement {
    return (
        <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
            <Rect width={64} height={64} rx={18} fill={colors.brandTint} />
            <Path
                d="M17 47V30a15 15 0 0 1 30 0v17"
                stroke={colors.brand}
                strokeWidth={6}
                strokeLinecap="round"
                fill="none"
            />
            <Rect x={25} y={35} width={14} height={14} rx={3.5} fill={colors.accent} />
        </Svg>
    );
}
