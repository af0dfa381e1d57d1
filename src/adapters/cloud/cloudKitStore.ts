import type { CloudKitDatabaseModule } from '../../../modules/cloud-storage';
import { SyncStoreError, type SyncListing, type SyncStore } from '../../services/syncStore';
import { recoverFrom, withStoreErrors } from './providerErrors';

const ZONE_NAME = 'Validay';

const ACCOUNT_AVAILABLE = 1;
/** `couldNotDetermine` and `temporarilyUnavailable`: neither means that the user signed out. */
const ACCOUNT_UNDETERMINED = [0, 4];

const TOKEN_EXPIRED = ['ERR_CLOUDKIT_21']; // changeTokenExpired
const ZONE_MISSING = ['ERR_CLOUDKIT_26', 'ERR_CLOUDKIT_28']; // zoneNotFound, userDeletedZone
const RECORD_MISSING = ['ERR_CLOUDKIT_11', ...ZONE_MISSING]; // unknownItem

const ERROR_CODES = {
    ERR_CLOUDKIT_3: 'offline', // networkUnavailable
    ERR_CLOUDKIT_4: 'offline', // networkFailure
    ERR_CLOUDKIT_9: 'notSignedIn', // notAuthenticated
    ERR_CLOUDKIT_25: 'storageFull', // quotaExceeded
} as const;

/** Keeps each object as a record in one custom zone, whose change token is the cursor. */
export function createCloudKitStore(database: CloudKitDatabaseModule): SyncStore {
    async function listChanges(since: string | null): Promise<SyncListing> {
        const ids = new Set<string>();
        let cursor = since;
        let hasMoreChanges = true;

        while (hasMoreChanges) {
            const changes = await database.fetchChanges(ZONE_NAME, cursor);

            changes.deletedRecordNames.forEach((id) => ids.delete(id));
            changes.savedRecordNames.forEach((id) => ids.add(id));
            cursor = changes.changeToken;
            hasMoreChanges = changes.hasMoreChanges;
        }

        return { ids: [...ids], isComplete: since === null, cursor };
    }

    const store: SyncStore = {
        async signedIn() {
            const accountStatus = await database.getAccountStatus();

            if (ACCOUNT_UNDETERMINED.includes(accountStatus)) {
                throw new SyncStoreError('unavailable', `accountStatus ${accountStatus} is temporary`);
            }

            return accountStatus === ACCOUNT_AVAILABLE;
        },

        list: (since) =>
            listChanges(since)
                .catch(recoverFrom(TOKEN_EXPIRED, () => listChanges(null)))
                .catch(recoverFrom(ZONE_MISSING, () => ({ ids: [], isComplete: true, cursor: null }))),

        getObject: (id) => database.fetchRecord(ZONE_NAME, id).catch(recoverFrom(RECORD_MISSING, () => null)),

        put({ id, bytes }) {
            const saveRecord = () => database.saveRecord(ZONE_NAME, id, bytes);

            return saveRecord().catch(recoverFrom(ZONE_MISSING, () => database.createZone(ZONE_NAME).then(saveRecord)));
        },

        delete: (id) => database.deleteRecord(ZONE_NAME, id).catch(recoverFrom(RECORD_MISSING, () => undefined)),

        wipe: () => database.deleteZone(ZONE_NAME).catch(recoverFrom(ZONE_MISSING, () => undefined)),
    };

    return withStoreErrors(store, ERROR_CODES);
}
