import type { DriveAuthorizationModule } from '../../../modules/cloud-storage';
import type { SyncListing, SyncStore } from '../../services/syncStore';
import {
    createFile,
    deleteFile,
    downloadFile,
    getStartPageToken,
    listChanges,
    listFiles,
    type DriveFile,
} from './driveApi';
import { createDriveClient, DRIVE_SCOPE, type DriveOptions } from './driveClient';
import { recoverFrom, rethrowAsStoreError, withStoreErrors } from './providerErrors';

const NOT_FOUND = ['404'];
const PAGE_TOKEN_REJECTED = ['400', '404', '410'];

const ERROR_CODES = {
    ERR_GOOGLE_API_4: 'notSignedIn', // SIGN_IN_REQUIRED
    ERR_GOOGLE_API_5: 'notSignedIn', // INVALID_ACCOUNT
    ERR_GOOGLE_API_7: 'offline', // NETWORK_ERROR
} as const;

export function requestDriveAccess(authorization: DriveAuthorizationModule): Promise<void> {
    return authorization.requestConsent(DRIVE_SCOPE).catch(rethrowAsStoreError(ERROR_CODES));
}

/**
 * Keeps each object as a file in the app data folder, with the changes feed as the cursor. Drive allows duplicate
 * names, so a repeated `put` adds a file: the newest one is read, and `delete` removes them all.
 */
export function createDriveStore(options: DriveOptions): SyncStore {
    const client = createDriveClient(options);
    /** Saves the lookup by name before a download. An entry may refer to a deleted file. */
    const fileIdsByName = new Map<string, string>();

    function cacheFileIds(files: DriveFile[]): void {
        files.forEach((file) => fileIdsByName.set(file.name, file.id));
    }

    function createListing(files: DriveFile[], cursor: string, isComplete: boolean): SyncListing {
        cacheFileIds(files);

        return { ids: [...new Set(files.map((file) => file.name))], isComplete, cursor };
    }

    async function listAllObjects(): Promise<SyncListing> {
        // The cursor is read first, so a file created during the listing appears in the next one.
        const cursor = await getStartPageToken(client);

        return createListing(await listFiles(client), cursor, true);
    }

    function findFiles(name: string): Promise<DriveFile[]> {
        return listFiles(client, { q: `name = '${name}'` });
    }

    async function downloadCachedFile(name: string): Promise<Uint8Array | null> {
        const fileId = fileIdsByName.get(name);

        return fileId ? downloadFile(client, fileId).catch(recoverFrom(NOT_FOUND, () => null)) : null;
    }

    async function findAndDownloadFile(name: string): Promise<Uint8Array | null> {
        fileIdsByName.delete(name);
        cacheFileIds(await findFiles(name));

        return downloadCachedFile(name);
    }

    async function deleteFiles(files: DriveFile[]): Promise<void> {
        for (const file of files) {
            await deleteFile(client, file.id).catch(recoverFrom(NOT_FOUND, () => undefined));
            fileIdsByName.delete(file.name);
        }
    }

    const store: SyncStore = {
        signedIn: client.hasAccessToken,
        list(since) {
            if (since === null) return listAllObjects();

            return listChanges(client, since).then(
                ({ files, cursor }) => createListing(files, cursor, false),
                recoverFrom(PAGE_TOKEN_REJECTED, listAllObjects)
            );
        },
        getObject: async (id) => (await downloadCachedFile(id)) ?? findAndDownloadFile(id),
        put: async ({ id, bytes }) => cacheFileIds([await createFile(client, id, bytes)]),
        delete: async (id) => deleteFiles(await findFiles(id)),
        wipe: async () => deleteFiles(await listFiles(client)),
    };

    return withStoreErrors(store, ERROR_CODES);
}
