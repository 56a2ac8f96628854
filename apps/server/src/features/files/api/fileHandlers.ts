import type { Handlers } from '../../../api/handlers';
import { cancelUpload } from '../application/cancelUpload';
import { completeUpload } from '../application/completeUpload';
import { countEntries } from '../application/countEntries';
import { createFolder, ensureFolders } from '../application/createFolders';
import { emptyTrash } from '../application/emptyTrash';
import { findNames } from '../application/findNames';
import { followPath } from '../application/followPath';
import { listFolders } from '../application/listFolders';
import { listUploads } from '../application/listUploads';
import { moveEntries } from '../application/moveEntries';
import { purgeEntries } from '../application/purgeEntries';
import { renameEntry } from '../application/renameEntry';
import { requestUpload } from '../application/requestUpload';
import { restoreEntries } from '../application/restoreEntries';
import { restoreVersion } from '../application/restoreVersion';
import { searchEntries } from '../application/searchEntries';
import { settleTrash } from '../application/settleTrash';
import { trashEntries } from '../application/trashEntries';

export const fileHandlers = {
    cancelUpload,
    completeUpload,
    countEntries,
    createFolder,
    ensureFolders,
    emptyTrash,
    findNames,
    followPath,
    listFolders,
    listUploads,
    moveEntries,
    purgeEntries,
    renameEntry,
    requestUpload,
    restoreEntries,
    restoreVersion,
    searchEntries,
    settleTrash,
    trashEntries,
} satisfies Partial<Handlers>;
