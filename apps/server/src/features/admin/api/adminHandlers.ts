import type { Handlers } from '../../../api/handlers';
import { createUsers } from '../application/createUsers';
import { deactivateUser } from '../application/deactivateUser';
import { decideDevices } from '../application/decideDevices';
import { countGroupMembers, countUsers, searchUsers } from '../application/findUsers';
import { liftBar } from '../application/liftBar';
import { lockUser } from '../application/lockUser';
import { previewNetworkPolicy } from '../application/previewNetworkPolicy';
import { removeGroup } from '../application/removeGroup';
import { removeSharedFolder } from '../application/removeSharedFolder';
import { removeSite } from '../application/removeSite';
import { resetPassword } from '../application/resetPassword';
import { resetSecondFactor } from '../application/resetSecondFactor';
import { saveGroup } from '../application/saveGroup';
import { saveSharedFolder } from '../application/saveSharedFolder';
import { saveSite } from '../application/saveSite';
import { setPolicy } from '../application/setPolicy';
import { updateUsers } from '../application/updateUsers';

export const adminHandlers = {
    countUsers,
    searchUsers,
    countGroupMembers,
    createUser: (parts, caller, newUser) => createUsers(parts, caller, [newUser]),
    updateUser: (parts, caller, edit) => updateUsers(parts, caller, [edit]),
    resetPassword,
    resetSecondFactor,
    lockUser,
    unlockUser: (parts, caller, user) => liftBar(parts, caller, user, 'locked'),
    deactivateUser,
    reactivateUser: (parts, caller, user) => liftBar(parts, caller, user, 'deactivated'),
    decideDevices,
    saveGroup,
    removeGroup,
    saveSharedFolder,
    removeSharedFolder,
    setPolicy,
    saveSite,
    removeSite,
    previewNetworkPolicy,
    ownAddress: (_parts, { ip }) => Promise.resolve({ address: ip }),
} satisfies Partial<Handlers>;
