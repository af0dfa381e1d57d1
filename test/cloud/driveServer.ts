import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

/** Drive may return fewer entries than `pageSize`. */
const PAGE_SIZE = 3;

type Reply = [status: number, body?: object];

export function createErrorReply(status: number, reason: string): Reply {
    return [status, { error: { code: status, message: reason, errors: [{ domain: 'global', reason }] } }];
}

function parseMultipartBody(request: IncomingMessage, body: Buffer) {
    const [, boundary] = request.headers['content-type'].match(/^multipart\/related; boundary=(.+)$/);
    const [metadata, media] = `\r\n${body.toString('latin1')}`
        .split(`\r\n--${boundary}`)
        .slice(1, -1)
        .map((part) => part.slice(part.indexOf('\r\n\r\n') + 4));

    return { ...JSON.parse(metadata), bytes: Buffer.from(media, 'latin1') };
}

/** The part of the Drive v3 REST API that a token with the `drive.appdata` scope can use, on a loopback port. */
export async function startDriveServer() {
    const files = new Map<string, { id: string; name: string; bytes: Buffer }>();
    const changedFileIds: string[] = [];
    const describeFile = (fileId: string) => files.has(fileId) && { id: fileId, name: files.get(fileId).name };

    function listFiles(query: URLSearchParams): Reply {
        const name = query.get('q')?.match(/^name = '(.*)'$/)[1];
        const matches = [...files.values()].filter((file) => name === undefined || file.name === name);
        const startIndex = Number(query.get('pageToken'));
        const endIndex = startIndex + PAGE_SIZE;
        const page = matches.slice(startIndex, endIndex).map((file) => describeFile(file.id));

        return [200, { files: page, nextPageToken: endIndex < matches.length ? String(endIndex) : undefined }];
    }

    function listChanges(query: URLSearchParams): Reply {
        const startIndex = Number(query.get('pageToken') ?? NaN);

        if (!(startIndex <= changedFileIds.length)) return createErrorReply(400, 'invalid');

        const fileIds = changedFileIds.slice(startIndex, startIndex + PAGE_SIZE);
        const endIndex = startIndex + fileIds.length;
        const changes = fileIds.map((fileId) => ({ fileId, file: describeFile(fileId) || undefined }));

        return [
            200,
            { changes, [endIndex < changedFileIds.length ? 'nextPageToken' : 'newStartPageToken']: `${endIndex}` },
        ];
    }

    function createFile({ name, parents, bytes }): Reply {
        const id = `file${changedFileIds.length}`;

        if (parents?.[0] !== 'appDataFolder') return createErrorReply(403, 'insufficientPermissions');
        files.set(id, { id, name, bytes });
        changedFileIds.push(id);

        return [200, describeFile(id)];
    }

    function routeRequest(request: IncomingMessage, body: Buffer): Reply {
        const { pathname, searchParams: query } = new URL(request.url, drive.origin);
        const route = `${request.method} ${pathname}`;
        const fileId = pathname.replace('/drive/v3/files/', '');
        const listResource = { 'GET /drive/v3/files': listFiles, 'GET /drive/v3/changes': listChanges }[route];

        if (request.headers.authorization !== `Bearer ${drive.accessToken}`) return createErrorReply(401, 'authError');
        if (drive.queuedReplies.length > 0) return drive.queuedReplies.shift();

        if (listResource) {
            const isAppData = query.get('spaces') === 'appDataFolder';

            return isAppData ? listResource(query) : createErrorReply(403, 'insufficientPermissions');
        }

        if (route === 'GET /drive/v3/changes/startPageToken')
            return [200, { startPageToken: `${changedFileIds.length}` }];

        if (route === 'POST /upload/drive/v3/files' && query.get('uploadType') === 'multipart') {
            return createFile(parseMultipartBody(request, body));
        }

        if (!files.has(fileId)) return createErrorReply(404, 'notFound');
        if (request.method === 'GET')
            return [200, query.get('alt') === 'media' ? files.get(fileId).bytes : describeFile(fileId)];

        files.delete(fileId);
        changedFileIds.push(fileId);

        return [204];
    }

    const server = createServer(async (request, response) => {
        const [status, body] = routeRequest(request, await buffer(request));

        drive.requestCount++;
        response.writeHead(status).end(Buffer.isBuffer(body) ? body : JSON.stringify(body));
    });

    await once(server.listen(0, '127.0.0.1'), 'listening');

    const drive = {
        origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
        accessToken: 'first-token',
        requestCount: 0,
        /** Sent, in order, instead of the next replies. */
        queuedReplies: [] as Reply[],
        /** Makes the next connections drop without a response. */
        dropConnections() {
            server.closeAllConnections();
            server.removeAllListeners('request').on('request', (request) => request.destroy());
        },
        stop() {
            server.closeAllConnections();
            server.close();
        },
    };

    return drive;
}
