import { LINK_STANDING_LABELS, linkStandingAt, type LinkStanding, type ShareLink } from '@stowgate/shared';
import type { ReactElement } from 'react';

import { Pill } from '../../../components/Pill';
import type { Tone } from '../../../styles/tokens';
import { useLinkClock } from '../hooks/useLinkClock';

const TONES: Record<LinkStanding, Tone> = {
    active: 'success',
    expired: 'neutral',
    exhausted: 'neutral',
    revoked: 'danger',
    stopped: 'warning',
    blocked: 'warning',
};

export function LinkStatePill({ link }: { link: ShareLink }): ReactElement {
    const standing = linkStandingAt(link, useLinkClock());
    return <Pill label={LINK_STANDING_LABELS[standing]} tone={TONES[standing]} />;
}
