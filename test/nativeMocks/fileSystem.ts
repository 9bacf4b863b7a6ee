import { posix } from 'node:path';
import { createMockState } from './nativeModule';
import { IS_ANDROID } from './platform';

export const SANDBOX_PATH = IS_ANDROID ? '/data/user/0/app.soonbox' : '/var/mobile/Containers/Data/Application/APP';
export const DOCUMENT_PATH = `${SANDBOX_PATH}/${IS_ANDROID ? 'files' : 'Documents'}`;
export const CACHE_PATH = `${SANDBOX_PATH}/${IS_ANDROID ? 'cache' : 'Library/Caches'}`;
export const APP_GROUP_PATH = '/var/mobile/Containers/Shared/AppGroup/GROUP';

export const fileSystem = createMockState(() => ({
    /** Keyed by absolute path or content URI. */
    files: new Map<string, string>(),
    /** The content URIs whose provider serves a pipe, which can be copied but has no position or size. */
    pipeUris: new Set<string>(),
    directories: new Set([DOCUMENT_PATH, CACHE_PATH, APP_GROUP_PATH]),
    availableBytes: 1_000_000_000,
    openHandleCount: 0,
}));

function createDirectories(path: string): void {
    for (let parent = path; parent !== '/'; parent = posix.dirname(parent)) fileSystem.directories.add(parent);
}

function convertToUri(path: string): string {
    return path.startsWith('/') ? `file://${path.split('/').map(encodeURIComponent).join('/')}` : path;
}

export function convertToPath(uri: string): string {
    if (uri.startsWith('content://')) return uri;
    if (IS_ANDROID && /[[\]|^ ]/.test(uri)) throw new Error(`java.net.URI: illegal character in ${uri}`);
    return decodeURIComponent(uri.replace(/^file:\/\/(\/private)?/, '').replace(/\/$/, ''));
}

/** `path` is an absolute path or a content URI. Returns the URI of the file. */
export function writeFile(path: string, content = 'content'): string {
    if (path.startsWith('/')) createDirectories(posix.dirname(path));
    fileSystem.files.set(path, content);
    return convertToUri(path);
}

export function writePipe(contentUri: string, content?: string): string {
    fileSystem.pipeUris.add(contentUri);
    return writeFile(contentUri, content);
}

export function readFile(uri: string): string {
    const content = fileSystem.files.get(convertToPath(uri));
    if (content === undefined) throw new Error(`uri ${uri} does not exist`);
    return content;
}

/** Returns the files below `directoryPath`, relative to it. */
export function listFilePaths(directoryPath: string): string[] {
    const paths = [...fileSystem.files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
    return paths.map((path) => posix.relative(directoryPath, path));
}

class FileSystemFile {
    constructor(public uri: string) {}

    validatePath() {}

    get exists() {
        return fileSystem.files.has(convertToPath(this.uri));
    }

    get size() {
        return this.exists ? readFile(this.uri).length : 0;
    }

    open(mode = 'rw') {
        if (IS_ANDROID && mode === 'rw' && !this.exists) writeFile(convertToPath(this.uri), '');
        const content = readFile(this.uri);
        fileSystem.openHandleCount += 1;
        return {
            readBytes: async (byteCount: number) => {
                if (fileSystem.pipeUris.has(this.uri)) throw new Error('Illegal seek');
                return Uint8Array.from(Buffer.from(content).subarray(0, byteCount));
            },
            close: () => (fileSystem.openHandleCount -= 1),
        };
    }

    delete() {
        if (!fileSystem.files.delete(convertToPath(this.uri))) throw new Error(`uri ${this.uri} does not exist`);
    }

    async copy(destination: FileSystemFile, { overwrite = false } = {}) {
        const path = convertToPath(destination.uri);
        const content = readFile(this.uri);
        if (!fileSystem.directories.has(posix.dirname(path))) throw new Error(`path ${path} has no parent directory`);
        if (Buffer.byteLength(posix.basename(path)) > 255) throw new Error(`path ${path} has a name over 255 bytes`);
        if (destination.exists && !overwrite) throw new Error(`path ${path} already exists`);
        writeFile(path, content.slice(0, fileSystem.availableBytes));
        if (content.length > fileSystem.availableBytes) throw new Error('No space left on device');
    }

    async move(destination: FileSystemFile, options = {}) {
        await this.copy(destination, options);
        this.delete();
    }
}

class FileSystemDirectory {
    path: string;
    uri: string;

    constructor(uriOrPath: string) {
        this.path = convertToPath(uriOrPath);
        this.uri = `${convertToUri(this.path)}/`;
    }

    validatePath() {}

    get exists() {
        return fileSystem.directories.has(this.path);
    }

    get size() {
        if (!this.exists) return IS_ANDROID ? 0 : null;
        return listFilePaths(this.path).reduce((total, path) => total + readFile(this.uri + path).length, 0);
    }

    create({ idempotent = false } = {}) {
        if (this.exists && !idempotent) throw new Error(`path ${this.path} already exists`);
        createDirectories(this.path);
    }

    delete() {
        if (!this.exists) throw new Error(`path ${this.path} does not exist`);
        for (const entries of [fileSystem.files, fileSystem.directories]) {
            for (const path of entries.keys()) if (`${path}/`.startsWith(`${this.path}/`)) entries.delete(path);
        }
    }

    listAsRecords() {
        if (!this.exists && !IS_ANDROID) throw new Error(`path ${this.path} does not exist`);
        return [...fileSystem.files.keys(), ...fileSystem.directories]
            .filter((path) => posix.dirname(path) === this.path)
            .map((path) => ({
                isDirectory: fileSystem.directories.has(path),
                uri: convertToUri(IS_ANDROID ? path : `/private${path}`),
            }));
    }
}

export const fileSystemModules = {
    FileSystem: {
        FileSystemFile,
        FileSystemDirectory,
        documentDirectory: `file://${DOCUMENT_PATH}/`,
        cacheDirectory: `file://${CACHE_PATH}/`,
        appleSharedContainers: IS_ANDROID ? undefined : { 'group.app.soonbox': APP_GROUP_PATH },
        get availableDiskSpace() {
            return fileSystem.availableBytes;
        },
    },
};
