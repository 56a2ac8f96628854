import type { Handlers } from '../../../api/handlers';
import { createUsers } from '../../admin/application/createUsers';
import { updateUsers } from '../../admin/application/updateUsers';
import { planUserImport } from '../application/planUserImport';

export const userImportHandlers = {
    planUserImport,
    async importUsers(parts, caller, { create, update }) {
        if (create.length > 0) await createUsers(parts, caller, create);
        if (update.length > 0) await updateUsers(parts, caller, update);
    },
} satisfies Partial<Handlers>;
