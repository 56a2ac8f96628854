import type { Policy } from '@stowgate/shared';

import type { IconName } from '../../../components/Icon';

export interface PolicyQuestion {
    icon: IconName;
    title: string;
    consequence: string;
    confirmLabel: string;
}

const SECOND_FACTOR_REQUIRED: Omit<PolicyQuestion, 'title'> = {
    icon: 'shield-key-outline',
    consequence:
        'Whoever must have one and has none is signed out, desktop agents and their backups included. You stay signed in on this device.',
    confirmLabel: 'Require it',
};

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
        { ...SECOND_FACTOR_REQUIRED, title: 'Require a second factor of admins only?' },
    ],
    [
        ({ secondFactor }) => secondFactor === 'all',
        { ...SECOND_FACTOR_REQUIRED, title: 'Require a second factor of everyone?' },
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
