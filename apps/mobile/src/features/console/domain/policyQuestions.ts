import type { Policy } from '@stowgate/shared';

import type { IconName } from '../../../components/Icon';

export interface PolicyQuestion {
    icon: IconName;
    title: string;
    consequence: string;
    confirmLabel: string;
}

const SIGNED_OUT = 'signed out, desktop agents and their backups included. You stay signed in on this device.';

const QUESTIONS: [applies: (change: Partial<Policy>) => boolean, PolicyQuestion][] = [
    [
        ({ deviceMode }) => deviceMode === 'approval',
        {
            icon: 'cellphone-lock',
            title: 'Require approval of new devices?',
            consequence: 'Devices that are already in use keep working. Any other must wait for an admin.',
            confirmLabel: 'Require approval',
        },
    ],
    [
        ({ deviceMode }) => deviceMode === 'open',
        {
            icon: 'cellphone-check',
            title: 'Let new devices in without approval?',
            consequence: 'Devices that are waiting get in too. Rejected and revoked ones stay out.',
            confirmLabel: 'Let them in',
        },
    ],
    [
        ({ networkEnforce }) => networkEnforce === true,
        {
            icon: 'security-network',
            title: 'Enforce registered networks?',
            consequence: 'Anyone outside your sites is refused, even if signed in already. Links still work anywhere.',
            confirmLabel: 'Enforce',
        },
    ],
    [
        ({ networkEnforce }) => networkEnforce === false,
        {
            icon: 'earth',
            title: 'Allow every network?',
            consequence: 'People can sign in from anywhere. Your sites are kept, and still name networks in the logs.',
            confirmLabel: 'Allow all',
        },
    ],
    [
        ({ secondFactor }) => secondFactor === 'admins',
        {
            icon: 'shield-key-outline',
            title: 'Require a second factor of admins only?',
            consequence: `Everyone else may do without. Admins who have none are ${SIGNED_OUT}`,
            confirmLabel: 'Require it',
        },
    ],
    [
        ({ secondFactor }) => secondFactor === 'all',
        {
            icon: 'shield-key-outline',
            title: 'Require a second factor of everyone?',
            consequence: `Whoever has none is ${SIGNED_OUT}`,
            confirmLabel: 'Require it',
        },
    ],
    [
        ({ secondFactor }) => secondFactor === 'optional',
        {
            icon: 'shield-off-outline',
            title: 'Make the second factor optional?',
            consequence: 'Whoever has one keeps it, and may turn it off. The rest sign in with a password alone.',
            confirmLabel: 'Make it optional',
        },
    ],
];

/** A change to who can get in is never made by one stray tap. */
export function questionAbout(change: Partial<Policy>): PolicyQuestion | null {
    return QUESTIONS.find(([applies]) => applies(change))?.[1] ?? null;
}
