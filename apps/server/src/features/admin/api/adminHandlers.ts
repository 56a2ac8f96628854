import type { Handlers } from '../../../api/handlers';
import { liftBar } from '../application/accountStatus';
import { createUsers } from '../application/createUsers';
import { decideDevices } from '../application/decideDevices';
import { lockUser } from '../application/lockUser';
import { previewNetworkPolicy } from '../application/previewNetworkPolicy';
import { removeGroup } from '../application/removeGroup';
import { removeSite } from '../application/removeSite';
import { saveGroup } from '../application/saveGroup';
import { saveSharedFolder } from '../application/saveSharedFolder';
import { saveSite } from '../application/saveSite';
import { setPolicy } from '../application/setPolicy';
import { updateUsers } from '../application/updateUsers';

export const adminHandlers = {
    createUser: (parts, caller, newUser) => createUsers(parts, caller, [newUser]),
    updateUser: (parts, caller, edit) => updateUsers(parts, caller, [edit]),
    lockUser,
    unlockUser: (parts, caller, user) => liftBar(parts, caller, user, 'locked'),
    reactivateUser: (parts, caller, user) => liftBar(parts, caller, user, 'deactivated'),
    decideDevices,
    saveGroup,
    removeGroup,
    saveSharedFolder,
    setPolicy,
    saveSite,
    removeSite,
    previewNetworkPolicy,
    ownAddress: (_parts, { ip }) => Promise.resolve({ address: ip }),
} satisfies Partial<Handlers>;
