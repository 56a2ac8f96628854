import type { IconName } from '../../../components/Icon';

interface Wording {
    icon: IconName;
    title: string;
    consequence: string;
    confirmLabel: string;
    danger: boolean;
    done: string;
}

/** What an admin is told before each call on a user, and after it. */
export const USER_ACTIONS = {
    lockUser: {
        icon: 'lock-alert-outline',
        title: 'Lock this account?',
        consequence:
            'They are signed out on every device at once, and their links stop serving. They cannot sign in until you unlock them. No stored file is lost.',
        confirmLabel: 'Lock',
        danger: true,
        done: 'Account locked',
    },
    unlockUser: {
        icon: 'lock-open-variant-outline',
        title: 'Unlock this account?',
        consequence:
            'They can sign in again, and their links serve again. If someone else may know the password, reset it first.',
        confirmLabel: 'Unlock',
        danger: false,
        done: 'Account unlocked',
    },
    resetSecondFactor: {
        icon: 'two-factor-authentication',
        title: 'Reset the second factor?',
        consequence:
            'Their authenticator and recovery codes stop working, and they are signed out on every device. They are told of the reset when they sign in.',
        confirmLabel: 'Reset',
        danger: true,
        done: 'Second factor reset',
    },
    deactivateUser: {
        icon: 'account-off-outline',
        title: 'Deactivate this user?',
        consequence:
            'They are signed out, their devices are revoked, and their links end for good. Their files and history are kept, and their My Box goes to nobody else.',
        confirmLabel: 'Deactivate',
        danger: true,
        done: 'User deactivated',
    },
    reactivateUser: {
        icon: 'account-reactivate-outline',
        title: 'Reactivate this user?',
        consequence:
            'They can sign in again, with their My Box and shared folders. Their old links stay ended, and their old devices stay revoked until you approve them.',
        confirmLabel: 'Reactivate',
        danger: false,
        done: 'User reactivated',
    },
} satisfies Record<string, Wording>;

export type UserAction = keyof typeof USER_ACTIONS;
