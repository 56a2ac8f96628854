import { Directory, File, Paths } from 'expo-file-system';

type FolderName = 'uploads' | 'downloads' | 'previews' | 'exports' | 'requests';

/**
 * A folder that holds only the app's own copies. The company's files stay in the cache, which no backup takes.
 * Files that wait to be uploaded do not, since the system may empty the cache.
 */
export function privateFolder(name: FolderName): Directory {
    const folder = new Directory(name === 'uploads' ? Paths.document : Paths.cache, 'stowgate', name);
    folder.create({ intermediates: true, idempotent: true });
    return folder;
}

/** Given a name, `new File` leaves `[`, `]` and `^` in the address, which Android then refuses and iOS encodes twice. */
export function fileNamed(folder: Directory, name: string): File {
    return new File(folder.uri + encodeURIComponent(name));
}

export function emptyPrivateFolder(name: FolderName, keptNames: string[] = []): void {
    const kept = new Set(keptNames);
    for (const entry of privateFolder(name).list()) if (!kept.has(entry.name)) entry.delete();
}

export function removeIfPresent(entry: File | Directory): void {
    if (entry.exists) entry.delete();
}
