import type { Tone } from '../styles/tokens';
import type { IconName } from './Icon';

export interface FileKind {
    icon: IconName;
    tone: Tone;
}

interface NamedKind extends FileKind {
    label: string;
}

const KINDS: (NamedKind & { extensions: string })[] = [
    { label: 'PDF document', icon: 'file-pdf-box', tone: 'danger', extensions: 'pdf' },
    {
        label: 'Image',
        icon: 'image-outline',
        tone: 'accent',
        extensions: 'jpg jpeg png gif webp avif bmp heic heif tif tiff svg',
    },
    { label: 'Document', icon: 'file-document-outline', tone: 'brand', extensions: 'doc docx odt rtf pages' },
    { label: 'Spreadsheet', icon: 'table-large', tone: 'success', extensions: 'xls xlsx xlsm ods csv tsv numbers' },
    { label: 'Presentation', icon: 'presentation', tone: 'warning', extensions: 'ppt pptx odp' },
    { label: 'Text', icon: 'text-box-outline', tone: 'neutral', extensions: 'txt md log' },
    { label: 'Video', icon: 'movie-open-outline', tone: 'accent', extensions: 'mp4 m4v mov avi mkv webm wmv' },
    { label: 'Audio', icon: 'music-note-outline', tone: 'accent', extensions: 'mp3 m4a aac wav flac ogg opus' },
    { label: 'Archive', icon: 'zip-box-outline', tone: 'warning', extensions: 'zip 7z rar tar gz tgz bz2 xz iso dmg' },
    { label: 'E-mail', icon: 'email-outline', tone: 'neutral', extensions: 'eml msg' },
    { label: 'Code', icon: 'code-tags', tone: 'neutral', extensions: 'html htm css js ts json xml yaml yml py sh sql' },
];

const OTHER: NamedKind = { label: 'File', icon: 'file-outline', tone: 'neutral' };
const BY_EXTENSION = new Map(KINDS.flatMap((kind) => kind.extensions.split(' ').map((ending) => [ending, kind])));

export const FOLDER_KIND: FileKind = { icon: 'folder', tone: 'brand' };

/** In lower case, without its dot. Empty if the name has none. */
export function extensionOf(name: string): string {
    return /.\.([^.]+)$/.exec(name)?.[1]?.toLowerCase() ?? '';
}

const namedKind = (name: string): NamedKind => BY_EXTENSION.get(extensionOf(name)) ?? OTHER;

/** The tile of a file's row. */
export function fileKind(name: string): FileKind {
    const { icon, tone } = namedKind(name);
    return { icon, tone };
}

export function fileKindLabel(name: string): string {
    return namedKind(name).label;
}
