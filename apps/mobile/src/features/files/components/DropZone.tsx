import type { DropZoneProps } from './dropZoneTypes';

/** On a phone, files come through the pickers alone. */
export function DropZone(_props: DropZoneProps): null {
    return null;
}
