import type { CloudKitDatabaseModule } from '../../modules/cloud-storage';

const BATCH_SIZE = 3;

export function createCloudKitError(code: number) {
    return Object.assign(new Error(`CKError ${code}`), { code: `ERR_CLOUDKIT_${code}` });
}

/** One zone. As in CloudKit, changes arrive in batches, and deleting the zone invalidates its change tokens. */
export function createFakeCloudKitDatabase(): CloudKitDatabaseModule {
    let zone: { id: number; records: Map<string, Uint8Array>; changedNames: string[] } | null = null;
    let zoneCount = 0;

    function requireZone() {
        if (!zone) throw createCloudKitError(26);

        return zone;
    }

    return {
        getAccountStatus: async () => 1,
        async createZone() {
            zone ??= { id: ++zoneCount, records: new Map(), changedNames: [] };
        },
        async deleteZone() {
            requireZone();
            zone = null;
        },
        async fetchChanges(_zoneName, changeToken) {
            const { id, records, changedNames } = requireZone();
            const [zoneId, startIndex] = (changeToken ?? `${id}:0`).split(':').map(Number);

            if (zoneId !== id) throw createCloudKitError(21);

            const names = changedNames.slice(startIndex, startIndex + BATCH_SIZE);

            return {
                savedRecordNames: names.filter((name) => records.has(name)),
                deletedRecordNames: names.filter((name) => !records.has(name)),
                changeToken: `${id}:${startIndex + names.length}`,
                hasMoreChanges: startIndex + names.length < changedNames.length,
            };
        },
        async fetchRecord(_zoneName, recordName) {
            if (!requireZone().records.has(recordName)) throw createCloudKitError(11);

            return zone.records.get(recordName).slice();
        },
        async saveRecord(_zoneName, recordName, bytes) {
            requireZone().records.set(recordName, bytes.slice());
            zone.changedNames.push(recordName);
        },
        async deleteRecord(_zoneName, recordName) {
            if (!requireZone().records.delete(recordName)) throw createCloudKitError(11);
            zone.changedNames.push(recordName);
        },
    };
}
