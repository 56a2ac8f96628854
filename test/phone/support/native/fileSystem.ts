import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

// expo-file-system over a scratch folder, with its rules: nothing makes a missing parent folder or replaces a file
// unasked, and an Android document is only for reading, and only while the picker's permission lasts. A name is
// joined to an address with its `[`, `]` and `^` left as they are, and such an address is then refused.

const root = fs.mkdtempSync(path.join(os.tmpdir(), 'stowgate-phone-'));
const DOCUMENT_PREFIX = 'content://documents/';

export const phoneDisk = {
    root,
    freeBytes: 50e9,
    /** The documents of other apps that may be read now. */
    grantedUris: new Set<string>(),
    /** By path, documents whose provider states no size, gives only a stream, or has its next handle closed under a read. */
    quirks: new Map<string, 'sizeless' | 'stream' | 'closesOnce'>(),
    openHandles: 0,
    largestReadBytes: 0,
    /** Each request made through a native task, as "METHOD sessionType". */
    tasks: [] as string[],
    documentUri: (id: string) => `${DOCUMENT_PREFIX}${id}`,
    pathOf: (uri: string) =>
        uri.startsWith(DOCUMENT_PREFIX)
            ? path.join(root, 'originals', uri.slice(DOCUMENT_PREFIX.length))
            : fileURLToPath(uri),
    /** Every file in the app's own storage. */
    appFiles: () =>
        fs
            .readdirSync(root, { recursive: true })
            .filter((name) => !name.startsWith('originals') && fs.statSync(path.join(root, name)).isFile()),
};
for (const name of ['cache', 'document', 'originals']) fs.mkdirSync(path.join(root, name));

class Entry {
    uri: string;

    constructor(first, ...names: string[]) {
        const uri = first.uri ?? first;
        const encoded = names.map((name) => encodeURIComponent(name).replace(/%5[BDE]/g, decodeURIComponent));
        this.uri = new URL([uri.replace(/\/$/, ''), ...encoded].join('/')).href;
    }
    get isDenied() {
        return this.uri.startsWith(DOCUMENT_PREFIX) && !phoneDisk.grantedUris.has(this.uri);
    }
    get path() {
        if (this.isDenied) throw new Error('Permission Denial');
        if (/[[\]^]/.test(this.uri)) throw new Error('Illegal character in path');
        return phoneDisk.pathOf(this.uri);
    }
    get name() {
        return path.basename(this.path);
    }
    get exists() {
        return !this.isDenied && fs.existsSync(this.path);
    }
    get parentDirectory() {
        return new Directory(this, '..');
    }
    delete() {
        fs.rmSync(this.path, { recursive: true });
    }
}

export class Directory extends Entry {
    constructor(first, ...names: string[]) {
        super(first, ...names);
        this.uri = this.uri.replace(/\/?$/, '/');
    }
    create({ intermediates = false, idempotent = false } = {}) {
        if (this.exists && !idempotent) throw new Error('It already exists');
        if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
    }
    list() {
        return fs
            .readdirSync(this.path, { withFileTypes: true })
            .map((entry) => new (entry.isFile() ? File : Directory)(this, entry.name));
    }
}

export class File extends Entry {
    static createDownloadTask(url: string, destination: File, { headers, signal, sessionType, onProgress }) {
        return {
            release: () => undefined,
            async downloadAsync() {
                phoneDisk.tasks.push(`GET ${sessionType}`);
                const response = await fetch(url, { headers, signal });
                if (!response.ok) throw new Error(`server returned HTTP ${response.status}`);
                destination.write(new Uint8Array(await response.arrayBuffer()));
                onProgress?.({ bytesWritten: destination.size, totalBytes: destination.size });
                return destination;
            },
        };
    }
    get quirk() {
        return phoneDisk.quirks.get(phoneDisk.pathOf(this.uri));
    }
    get size() {
        return this.exists && this.quirk !== 'sizeless' ? fs.statSync(this.path).size : 0;
    }
    get modificationTime() {
        return Math.floor(fs.statSync(this.path).mtimeMs);
    }
    get extension() {
        return path.extname(this.path);
    }
    get contentUri() {
        return this.uri.replace('file://', 'content://app');
    }
    create({ intermediates = false, overwrite = false } = {}) {
        if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
        fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
    }
    write(content: string | Uint8Array, { append = false } = {}) {
        fs.writeFileSync(this.path, content, { flag: append ? 'a' : 'w' });
    }
    async bytes() {
        return this.read(fs.readFileSync(this.path));
    }
    async text() {
        return fs.readFileSync(this.path, 'utf8');
    }
    async base64() {
        return fs.readFileSync(this.path, 'base64');
    }
    async copy(destination: File, { overwrite = false } = {}) {
        if (this.quirk === 'stream') return destination.create();
        return fs.promises.copyFile(this.path, destination.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
    }
    moveSync(destination: File, { overwrite = false } = {}) {
        if (destination.exists && !overwrite) throw new Error('The destination already exists');
        fs.renameSync(this.path, destination.path);
        this.uri = destination.uri;
    }
    async move(destination: File, options) {
        this.moveSync(destination, options);
    }
    rename(name: string) {
        this.moveSync(new File(this.parentDirectory, name));
    }
    open(mode: string) {
        const descriptor = fs.openSync(this.path, mode === FileMode.ReadOnly ? 'r' : 'r+');
        phoneDisk.openHandles += 1;
        const handle = {
            offset: 0,
            size: this.quirk === 'stream' ? 0 : fs.fstatSync(descriptor).size,
            readBytes: (length: number) => {
                if (this.quirk === 'closesOnce') {
                    phoneDisk.quirks.delete(this.path);
                    throw new Error('Bad file descriptor');
                }
                const buffer = Buffer.alloc(length);
                const count = fs.readSync(descriptor, buffer, 0, length, handle.offset);
                handle.offset += count;
                return this.read(buffer.subarray(0, count));
            },
            writeBytes(bytes: Uint8Array) {
                handle.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, handle.offset);
            },
            close() {
                phoneDisk.openHandles -= 1;
                fs.closeSync(descriptor);
            },
        };
        const refuseSeek = () => {
            throw new Error('Illegal seek');
        };
        return this.quirk === 'stream' ? Object.defineProperty(handle, 'offset', { set: refuseSeek }) : handle;
    }
    async upload(url: string, { httpMethod, headers, signal, sessionType, onProgress }) {
        phoneDisk.tasks.push(`${httpMethod} ${sessionType}`);
        const body = fs.readFileSync(this.path);
        const response = await fetch(url, { method: httpMethod, headers, signal, body });
        onProgress?.({ bytesSent: body.length, totalBytes: body.length });
        return { status: response.status, headers: Object.fromEntries(response.headers), body: await response.text() };
    }
    private read(buffer: Buffer) {
        phoneDisk.largestReadBytes = Math.max(phoneDisk.largestReadBytes, buffer.length);
        return new Uint8Array(buffer);
    }
}

export const FileMode = { ReadOnly: 'r', ReadWrite: 'rw' };

export const Paths = {
    cache: new Directory(pathToFileURL(root).href, 'cache'),
    document: new Directory(pathToFileURL(root).href, 'document'),
    get availableDiskSpace() {
        return phoneDisk.freeBytes;
    },
};
