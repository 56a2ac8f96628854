import type { Right } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { Pill, type PillProps } from '../../../components/Pill';

const PILLS: Record<Right, PillProps> = {
    view: { label: 'View only', tone: 'neutral' },
    download: { label: 'Can download', tone: 'brand' },
    upload: { label: 'Can upload', tone: 'accent' },
};

export function RightPill({ right }: { right: Right }): ReactElement {
    return <Pill {...PILLS[right]} />;
}
