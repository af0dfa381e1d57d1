import { createDriveStore, requestDriveAccess } from '../../src/adapters/cloud/driveStore';
import { createErrorReply, startDriveServer } from './driveServer';
import { SYNC_STORE_CONTRACT } from './syncStoreContract';

const OBJECT = { id: 'a', bytes: Uint8Array.of(1) };

let drive: Awaited<ReturnType<typeof startDriveServer>>;

/** Like Google Play services, returns its cached token until that token is cleared. */
function createAuthorization() {
    let cachedToken: string | null = null;

    return {
        getAccessToken: async () => (cachedToken ??= drive.accessToken),
        clearAccessToken: async (accessToken: string) => void (accessToken === cachedToken && (cachedToken = null)),
        requestConsent: jest.fn(async () => {}),
    };
}

function openStore(overrides = {}) {
    const authorization = { ...createAuthorization(), ...overrides };

    return createDriveStore({ authorization, origin: drive.origin, retryDelaysMs: [0, 0] });
}

beforeEach(async () => {
    drive = await startDriveServer();
});

afterEach(() => drive.stop());

describe('Google Drive store', () => {
    it.each(Object.entries(SYNC_STORE_CONTRACT))('%s', (_title, runCase) => runCase(openStore));

    it('asks only for the app data scope', async () => {
        const authorization = createAuthorization();

        await requestDriveAccess(authorization);

        expect(authorization.requestConsent).toHaveBeenCalledWith('https://www.googleapis.com/auth/drive.appdata');
    });

    it('is not signed in without consent', async () => {
        expect(await openStore({ getAccessToken: async () => null }).signedIn()).toBe(false);
    });

    it('reports a network error of Google Play services as offline', async () => {
        const store = openStore({ getAccessToken: () => Promise.reject({ code: 'ERR_GOOGLE_API_7' }) });

        await expect(store.signedIn()).rejects.toMatchObject({ code: 'offline' });
    });

    it('replaces an expired token and repeats the request', async () => {
        const store = openStore();

        await store.put(OBJECT);
        drive.accessToken = 'second-token';

        expect((await store.list(null)).ids).toEqual(['a']);
    });

    it('is not signed in when the replaced token is refused too', async () => {
        const store = openStore({ getAccessToken: async () => 'revoked-token' });

        await expect(store.list(null)).rejects.toMatchObject({ code: 'notSignedIn' });
        expect(drive.requestCount).toBe(2);
    });

    it.each([
        [403, 'userRateLimitExceeded'],
        [429, 'rateLimitExceeded'],
        [503, 'backendError'],
    ])('retries after status %i', async (status, reason) => {
        drive.queuedReplies = [createErrorReply(status, reason), createErrorReply(status, reason)];
        await openStore().put(OBJECT);

        expect(drive.requestCount).toBe(3);
    });

    it('is unavailable once the retries are used up', async () => {
        drive.queuedReplies = [[502], [502], [502]];

        await expect(openStore().put(OBJECT)).rejects.toMatchObject({ code: 'unavailable' });
    });

    it('reports a full Drive without retrying', async () => {
        drive.queuedReplies = [createErrorReply(403, 'storageQuotaExceeded')];

        await expect(openStore().put(OBJECT)).rejects.toMatchObject({ code: 'storageFull' });
    });

    it('rejects a malformed listing instead of reporting an empty store', async () => {
        drive.queuedReplies = [
            [200, { startPageToken: '0' }],
            [200, { unexpected: true }],
        ];

        await expect(openStore().list(null)).rejects.toMatchObject({ code: 'unavailable' });
    });

    it('reports a dropped connection as offline', async () => {
        drive.dropConnections();

        await expect(openStore().list(null)).rejects.toMatchObject({ code: 'offline' });
    });

    it('checks the account, lists no changes and reads one object in 3 requests after a launch', async () => {
        await openStore().put(OBJECT);

        const { cursor } = await openStore().list(null);
        const store = openStore();

        drive.requestCount = 0;
        await store.signedIn();
        await store.list(cursor);
        await store.getObject('a');

        expect(drive.requestCount).toBe(3);
    });
});
