/** Runs the library's React Native build over a mocked `fetch`. e2e/webdav.spec.ts uses a real server. */
import { createWebdavStore } from '../../../src/adapters/cloud/webdavStore';

const OBJECT = { id: 'a', bytes: Uint8Array.of(0, 255, 128) };

let requests: ({ url: string } & RequestInit)[];

function mockStatuses(...statuses: number[]) {
    globalThis.fetch = jest.fn(async (url: string, init: RequestInit) => {
        requests.push({ url, ...init });

        return { status: statuses.shift() ?? 201, text: async () => '<html>Sign in to the Wi-Fi</html>' };
    });
}

function createStore(url = 'https://dav.example/files', password = 'secret') {
    return createWebdavStore({ provider: 'webdav', url, username: 'ana', password });
}

function describeRequests() {
    return requests.map(
        ({ method, url }) => `${method} ${url.replace(/\.\w+\.upload$/, '.upload').split('/files')[1]}`
    );
}

beforeEach(() => {
    requests = [];
    mockStatuses();
});

describe('WebDAV store', () => {
    it('uploads under a staging name and then moves the object', async () => {
        await createStore().put(OBJECT);

        expect(describeRequests()).toEqual(['PUT /Validay/a.upload', 'MOVE /Validay/a.upload']);
        expect(new Headers(requests[1].headers).get('Destination')).toBe('https://dav.example/files/Validay/a');
    });

    it('passes the body to fetch as binary data', async () => {
        await createStore().put(OBJECT);

        expect([...new Uint8Array(requests[0].body as ArrayBuffer)]).toEqual([0, 255, 128]);
    });

    it('uploads under the final name if the server has no MOVE', async () => {
        mockStatuses(201, 405);
        await createStore().put(OBJECT);

        expect(describeRequests().slice(2)).toEqual(['DELETE /Validay/a.upload', 'PUT /Validay/a']);
    });

    it('does not publish an object whose upload failed', async () => {
        mockStatuses(500);

        await expect(createStore().put(OBJECT)).rejects.toMatchObject({ code: 'unavailable' });
        expect(describeRequests()).toEqual(['PUT /Validay/a.upload']);
    });

    it('reports status 507 as full storage', async () => {
        mockStatuses(507);

        await expect(createStore().put(OBJECT)).rejects.toMatchObject({ code: 'storageFull' });
    });

    it('reports a failed connection as offline', async () => {
        globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));

        await expect(createStore().list(null)).rejects.toMatchObject({ code: 'offline' });
    });

    it('rejects a web page instead of reporting an empty store', async () => {
        mockStatuses(200);

        await expect(createStore().list(null)).rejects.toMatchObject({ code: 'unavailable' });
    });

    it('encodes the password as UTF-8', async () => {
        await createStore(undefined, 'pä€').delete('a');

        expect(new Headers(requests[0].headers).get('Authorization')).toBe('Basic YW5hOnDDpOKCrA==');
    });

    it('uses neither the HTTP cache nor cookies', async () => {
        await createStore().delete('a');

        expect(new Headers(requests[0].headers).get('Cache-Control')).toBe('no-cache, no-store');
        expect(requests[0].credentials).toBe('omit');
    });

    it.each(['http://dav.example/', 'http://localhost.dav.example/', 'http://127.0.0.1@dav.example/', 'dav.example'])(
        'sends nothing to %s',
        async (url) => {
            await expect(createStore(url).signedIn()).rejects.toMatchObject({ code: 'unavailable' });
            expect(requests).toEqual([]);
        }
    );
});
