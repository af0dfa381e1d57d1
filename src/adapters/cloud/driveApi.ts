import { concatBytes } from '@noble/hashes/utils.js';
import * as z from 'zod/mini';

import { parseJsonBytes, type DriveClient } from './driveClient';
import { TRANSFER_TIMEOUT_MS } from './transport';

const APP_DATA = 'appDataFolder';
const LIST_QUERY = { spaces: APP_DATA, pageSize: '1000' };
/** File contents are ciphertext, which contains this string with negligible probability. */
const MULTIPART_BOUNDARY = 'validay-4f1d9c0b7a2e48d6b3c5e8a1f6d0927b';

const fileSchema = z.object({ id: z.string(), name: z.string() });
const fileListSchema = z.object({ files: z.array(fileSchema), nextPageToken: z.optional(z.string()) });
const changesField = { changes: z.array(z.object({ fileId: z.string(), file: z.optional(fileSchema) })) };
const changeListSchema = z.union([
    z.object({ ...changesField, nextPageToken: z.string() }),
    z.object({ ...changesField, newStartPageToken: z.string() }),
]);

export type DriveFile = z.infer<typeof fileSchema>;

async function fetchJson(client: DriveClient, resource: string, query: Record<string, string>): Promise<unknown> {
    return parseJsonBytes(await client.sendRequest({ method: 'GET', path: `/drive/v3/${resource}`, query }));
}

/** Returns the files that match `filter`, oldest first. */
export async function listFiles(client: DriveClient, filter: { q?: string } = {}): Promise<DriveFile[]> {
    const query = { ...LIST_QUERY, ...filter, orderBy: 'createdTime', fields: 'nextPageToken,files(id,name)' };
    const files: DriveFile[] = [];
    let pageToken: string | undefined;

    do {
        const page = fileListSchema.parse(
            await fetchJson(client, 'files', pageToken ? { ...query, pageToken } : query)
        );

        files.push(...page.files);
        pageToken = page.nextPageToken;
    } while (pageToken);

    return files;
}

export async function getStartPageToken(client: DriveClient): Promise<string> {
    const body = await fetchJson(client, 'changes/startPageToken', {});

    return z.object({ startPageToken: z.string() }).parse(body).startPageToken;
}

/** Returns the files that were created after `startPageToken` and still exist, and the token for the next call. */
export async function listChanges(client: DriveClient, startPageToken: string) {
    const query = { ...LIST_QUERY, fields: 'nextPageToken,newStartPageToken,changes(fileId,file(id,name))' };
    const files = new Map<string, DriveFile>();
    let pageToken = startPageToken;

    while (true) {
        const page = changeListSchema.parse(await fetchJson(client, 'changes', { ...query, pageToken }));

        page.changes.forEach(({ fileId, file }) => (file ? files.set(fileId, file) : files.delete(fileId)));

        if ('newStartPageToken' in page) return { files: [...files.values()], cursor: page.newStartPageToken };

        pageToken = page.nextPageToken;
    }
}

export async function createFile(client: DriveClient, name: string, bytes: Uint8Array): Promise<DriveFile> {
    const encoder = new TextEncoder();
    const prefix = [
        `--${MULTIPART_BOUNDARY}`,
        'Content-Type: application/json; charset=UTF-8',
        '',
        JSON.stringify({ name, parents: [APP_DATA] }),
        `--${MULTIPART_BOUNDARY}`,
        'Content-Type: application/octet-stream',
        '\r\n',
    ].join('\r\n');
    const responseBody = await client.sendRequest({
        method: 'POST',
        path: '/upload/drive/v3/files',
        query: { uploadType: 'multipart', fields: 'id,name' },
        headers: { 'Content-Type': `multipart/related; boundary=${MULTIPART_BOUNDARY}` },
        body: concatBytes(encoder.encode(prefix), bytes, encoder.encode(`\r\n--${MULTIPART_BOUNDARY}--`)),
        timeoutMs: TRANSFER_TIMEOUT_MS,
    });

    return fileSchema.parse(parseJsonBytes(responseBody));
}

export function downloadFile(client: DriveClient, fileId: string): Promise<Uint8Array> {
    const path = `/drive/v3/files/${fileId}`;

    return client.sendRequest({ method: 'GET', path, query: { alt: 'media' }, timeoutMs: TRANSFER_TIMEOUT_MS });
}

export async function deleteFile(client: DriveClient, fileId: string): Promise<void> {
    await client.sendRequest({ method: 'DELETE', path: `/drive/v3/files/${fileId}` });
}
