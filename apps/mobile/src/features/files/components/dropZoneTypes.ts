import type { PickedFile } from '../../../services/localFileTypes';
import type { Incoming } from '../domain/incoming';

export interface DropZoneProps {
    folderName: string;
    /** Undefined where the user may not upload. */
    onDrop: ((reading: Promise<Incoming<PickedFile>>) => void) | undefined;
}
