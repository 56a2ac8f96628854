import type { Handlers } from '../../../api/handlers';
import { changePassword } from '../application/changePassword';
import { renewLease } from '../application/renewLease';
import { signedInDevices } from '../application/signedInDevices';
import { signIn } from '../application/signIn';
import { signOut, signOutDevice, signOutEverywhere } from '../application/signOut';
import { whySessionEnded } from '../application/whySessionEnded';

export const sessionHandlers = {
    signIn,
    changeExpiredPassword: signIn,
    changePassword,
    signOut,
    signedInDevices,
    signOutDevice,
    signOutEverywhere,
    whySessionEnded,
    renewLease,
} satisfies Partial<Handlers>;
