import type { OperationContext } from '../operations/context';
import type { Services } from '../services/services';
import type { SyncAccount } from '../services/syncStore';
import { connectSync, inspectAccount, loadAccount } from '../sync/connection';
import { loadKeyring } from '../sync/keys/keyring';
import type { RecoveryKey } from '../sync/keys/recoveryKey';
import { getSyncErrorCode } from '../sync/syncErrors';
import { patchSyncState, readSyncState } from '../sync/syncState';
import type { WebDavInput } from '../sync/webDavAccount';
import { createSessionStore } from './sessionStore';
import { getSyncScheduler } from './sync';
import { useOperation } from './useOperation';

interface AccountInspection {
    account: SyncAccount;
    /** Null if the store is empty. */
    requiredKeyId: string | null;
    /** The key to connect with, if this device already has it. */
    key: RecoveryKey | undefined;
}

interface SyncSetup {
    isWebDavChosen: boolean;
    webDavInput: WebDavInput;
    inspection: AccountInspection | null;
}

/** Outlives the screen, so setup resumes if the app locks while the user looks up a password or the key. */
export const useSyncSetupStore = createSessionStore<SyncSetup>(() => ({
    isWebDavChosen: false,
    webDavInput: { url: '', username: '', password: '' },
    inspection: null,
}));

export function resetSyncSetup(): void {
    useSyncSetupStore.setState(useSyncSetupStore.getInitialState());
}

/** Fills the form with the connected server and username, so that signing in again needs only the password. */
export async function prefillWebDavInput(services: Services): Promise<void> {
    const account = await loadAccount(services).catch(() => null);

    if (account?.provider !== 'webdav') return;

    useSyncSetupStore.setState({ webDavInput: { url: account.url, username: account.username, password: '' } });
}

/** While sync has no connection, being signed out is also stored, so that Settings shows it. */
async function inspectAccountAndKeys(context: OperationContext, account: SyncAccount): Promise<AccountInspection> {
    const { connection } = await readSyncState(context);

    if (!connection) await patchSyncState(context, { lastError: null });

    const requiredKeyId = await inspectAccount(context.services, account).catch(async (error) => {
        if (!connection && getSyncErrorCode(error) === 'notSignedIn') {
            await patchSyncState(context, { lastError: 'notSignedIn' });
        }

        throw error;
    });
    const keys = await loadKeyring(context.services.keyStore);

    return { account, requiredKeyId, key: keys.find(({ keyId }) => !requiredKeyId || keyId === requiredKeyId) };
}

export function useInspectAccount() {
    return useOperation(inspectAccountAndKeys, null);
}

export function useConnectSync() {
    return useOperation(
        (context, { account, key }: { account: SyncAccount; key: RecoveryKey }) =>
            getSyncScheduler().interruptWith(() => connectSync(context, account, key)),
        null
    );
}
