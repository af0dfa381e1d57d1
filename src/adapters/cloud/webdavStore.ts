import { base64 } from '@scure/base';
import { createClient, getPatcher, type WebDAVClient } from 'webdav';

import { SyncStoreError, type SyncAccount, type SyncObject, type SyncStore } from '../../services/syncStore';
import { recoverFrom, withStoreErrors } from './providerErrors';
import { fetchWithoutCache, METADATA_TIMEOUT_MS, runWithTimeout, TRANSFER_TIMEOUT_MS } from './transport';

type WebdavAccount = Extract<SyncAccount, { provider: 'webdav' }>;

const DIRECTORY = '/Validay/';
const OBJECT_NAME_PATTERN = /^[a-z0-9-]+$/;
/** Differs between devices, and is constant for one launch, so a retry replaces the partial file of a failed upload. */
const STAGING_SUFFIX = `.${Math.random().toString(36).slice(2)}.upload`;
const ALLOWED_URL_PATTERN = /^(https:\/\/|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?(\/|$))/i;

/** Without a body, the server sends every property of every object. */
const PROPFIND_OPTIONS = {
    data: '<?xml version="1.0" encoding="utf-8"?><propfind xmlns="DAV:"><prop><resourcetype/></prop></propfind>',
    headers: { 'Content-Type': 'application/xml; charset=utf-8' },
};

const NOT_FOUND = ['404'];
const LOGIN_REFUSED = ['401', '403'];
/** RFC 4918 specifies 409 for a missing parent; some servers send 403 or 404. */
const DIRECTORY_MISSING = ['403', '404', '409'];
const DIRECTORY_EXISTS = ['405'];
/** A reverse proxy that does not rewrite the Destination header causes 502. */
const MOVE_UNSUPPORTED = ['403', '405', '501', '502'];

// The library types a patch as a function of unknown arguments, and calls this one like `fetch`.
getPatcher().patch('fetch', (url, init) => fetchWithoutCache(url as string, init as RequestInit));

/** Keeps each object as a file in one subdirectory of `url`. */
export function createWebdavStore({ url, username, password }: WebdavAccount): SyncStore {
    // The library's own Basic authentication encodes Latin-1, but servers expect UTF-8.
    const credentials = base64.encode(new TextEncoder().encode(`${username}:${password}`));

    function sendRequest<Result>(
        operation: (client: WebDAVClient, options: { signal: AbortSignal }) => Promise<Result>,
        timeoutMs = METADATA_TIMEOUT_MS
    ): Promise<Result> {
        return runWithTimeout(timeoutMs, async (signal) => {
            if (!ALLOWED_URL_PATTERN.test(url)) {
                throw new SyncStoreError('unavailable', 'url must use https unless its host is a loopback address');
            }

            return operation(createClient(url, { headers: { Authorization: `Basic ${credentials}` } }), { signal });
        });
    }

    async function uploadFile(path: string, bytes: Uint8Array): Promise<void> {
        // The library sends an ArrayBuffer as it is, but serializes a Uint8Array as JSON.
        const { buffer } = new Uint8Array(bytes);

        await sendRequest((client, options) => client.putFileContents(path, buffer, options), TRANSFER_TIMEOUT_MS);
    }

    function createDirectory(): Promise<void> {
        return sendRequest((client, options) => client.createDirectory(DIRECTORY, options)).catch(
            recoverFrom(DIRECTORY_EXISTS, () => undefined)
        );
    }

    function deletePath(path: string): Promise<void> {
        return sendRequest((client, options) => client.deleteFile(path, options)).catch(
            recoverFrom(NOT_FOUND, () => undefined)
        );
    }

    /** Uploads under a name that `list` ignores, so another device never reads a partial object. */
    async function putObject({ id, bytes }: SyncObject): Promise<void> {
        const path = DIRECTORY + id;
        const stagingPath = path + STAGING_SUFFIX;

        await uploadFile(stagingPath, bytes).catch(
            recoverFrom(DIRECTORY_MISSING, () => createDirectory().then(() => uploadFile(stagingPath, bytes)))
        );
        await sendRequest((client, options) => client.moveFile(stagingPath, path, options)).catch(
            recoverFrom(MOVE_UNSUPPORTED, () => deletePath(stagingPath).then(() => uploadFile(path, bytes)))
        );
    }

    async function listObjectIds(client: WebDAVClient, options: { signal: AbortSignal }): Promise<string[]> {
        const entries = await client.getDirectoryContents(DIRECTORY, { ...PROPFIND_OPTIONS, ...options });

        return entries
            .filter((entry) => entry.type === 'file' && OBJECT_NAME_PATTERN.test(entry.basename))
            .map((entry) => entry.basename);
    }

    async function downloadFile(path: string): Promise<Uint8Array> {
        return sendRequest(async (client, options) => {
            const response = await client.customRequest(path, { method: 'GET', ...options });

            return new Uint8Array(await response.arrayBuffer());
        }, TRANSFER_TIMEOUT_MS);
    }

    const store: SyncStore = {
        signedIn: () =>
            sendRequest((client, options) => client.stat('/', { ...PROPFIND_OPTIONS, ...options })).then(
                () => true,
                recoverFrom(LOGIN_REFUSED, () => false)
            ),
        list: async () => ({
            ids: await sendRequest(listObjectIds).catch(recoverFrom(NOT_FOUND, () => [])),
            isComplete: true,
            cursor: null,
        }),
        getObject: (id) => downloadFile(DIRECTORY + id).catch(recoverFrom(NOT_FOUND, () => null)),
        put: putObject,
        delete: (id) => deletePath(DIRECTORY + id),
        wipe: () => deletePath(DIRECTORY),
    };

    return withStoreErrors(store, { 401: 'notSignedIn', 403: 'notSignedIn', 507: 'storageFull' });
}
