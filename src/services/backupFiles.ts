export interface BackupWriter {
    writeBytes(bytes: Uint8Array): Promise<void>;
    /** Completes the file. Resolves to the display name of its location, if known. */
    commit(): Promise<string | null>;
    /** Deletes the partial file. */
    abort(): Promise<void>;
}

export interface BackupReader {
    byteCount: number;
    /** Returns fewer than `length` bytes only at the end of the file. */
    readBytes(offset: number, length: number): Promise<Uint8Array>;
    close(): Promise<void>;
}

/** Files at a location that the user picks. Both methods resolve to null on cancel. */
export interface BackupFiles {
    createFile(fileName: string): Promise<BackupWriter | null>;
    openFile(): Promise<BackupReader | null>;
}
