/** An in-memory expo-file-system. As in the library, deleting an absent entry or moving to an absent parent throws. */
import { posix } from 'node:path';

export const disk = {
    sandboxPath: '/sandbox',
    files: new Map<string, Uint8Array>(),
    directories: new Set<string>(),
    /** Makes `write` store half of its bytes and throw. */
    isFull: false,
};

export function resetDisk(): void {
    Object.assign(disk, { sandboxPath: '/sandbox', files: new Map(), directories: new Set(), isFull: false });
}

function joinPath(segments: (string | Directory)[]): string {
    return posix.join(
        ...segments.map((segment) => (typeof segment === 'string' ? segment.replace('file://', '') : segment.path))
    );
}

export class Directory {
    readonly path: string;

    constructor(...segments: (string | Directory)[]) {
        this.path = joinPath(segments);
    }

    get exists(): boolean {
        return disk.directories.has(this.path) || this.listDescendants().length > 0;
    }

    create(): void {
        disk.directories.add(this.path);
    }

    list(): (File | Directory)[] {
        if (!this.exists) throw new Error('path does not exist');

        return this.listDescendants().map((path) =>
            posix.dirname(path) === this.path ? new File(path) : new Directory(posix.dirname(path))
        );
    }

    delete(): void {
        if (!this.exists) throw new Error('path does not exist');

        this.listDescendants().forEach((path) => disk.files.delete(path));
        disk.directories.delete(this.path);
    }

    private listDescendants(): string[] {
        return [...disk.files.keys()].filter((path) => path.startsWith(`${this.path}/`));
    }
}

export class File {
    readonly path: string;
    readonly uri: string;
    readonly name: string;
    readonly parentDirectory: Directory;

    constructor(...segments: (string | Directory)[]) {
        this.path = joinPath(segments);
        this.uri = `file://${this.path}`;
        this.name = posix.basename(this.path);
        this.parentDirectory = new Directory(posix.dirname(this.path));
    }

    get exists(): boolean {
        return disk.files.has(this.path);
    }

    create(): void {
        disk.files.set(this.path, new Uint8Array());
    }

    write(bytes: Uint8Array): void {
        disk.files.set(this.path, disk.isFull ? bytes.slice(0, bytes.length / 2) : bytes);

        if (disk.isFull) throw new Error('No space left on device');
    }

    async bytes(): Promise<Uint8Array> {
        return this.readBytes();
    }

    moveSync(destination: File, { overwrite = false } = {}): void {
        if (!destination.parentDirectory.exists) throw new Error('Destination does not exist');
        if (destination.exists && !overwrite) throw new Error('Destination already exists');

        disk.files.set(destination.path, this.readBytes());
        this.delete();
    }

    delete(): void {
        if (!disk.files.delete(this.path)) throw new Error('path does not exist');
    }

    private readBytes(): Uint8Array {
        const bytes = disk.files.get(this.path);

        if (!bytes) throw new Error('path does not exist');

        return bytes;
    }
}

export const Paths = {
    get document() {
        return new Directory(disk.sandboxPath, 'Documents');
    },
    get cache() {
        return new Directory(disk.sandboxPath, 'Caches');
    },
};
