/** A `path` is relative to the app's data directory. A `uri` names a plaintext temporary file. */
export interface FileStore {
    readFile(path: string): Promise<Uint8Array>;
    /** Creates missing parent directories. */
    writeFile(path: string, bytes: Uint8Array): Promise<void>;
    hasFile(path: string): Promise<boolean>;
    /** Resolves if the file is absent. */
    deleteFile(path: string): Promise<void>;
    /** Returns the paths of the files in `directory`; none if it is absent. */
    listFiles(directory: string): Promise<string[]>;

    readTemporaryFile(uri: string): Promise<Uint8Array>;
    /** Encodes natively, which keeps page-sized data off the JavaScript thread. */
    readTemporaryFileBase64(uri: string): Promise<string>;
    /** Returns the `uri` of a new file whose last path segment is `fileName`. */
    writeTemporaryFile(fileName: string, bytes: Uint8Array): Promise<string>;
    /** Resolves if the file is absent. */
    deleteTemporaryFile(uri: string): Promise<void>;
    /** Also deletes the files that the camera, picker, image manipulator and printer left in the cache. */
    purgeTemporaryFiles(): Promise<void>;
}
