import type { EntityManager } from 'typeorm';

import { getRecordKey, getReference, type TaggedRecord } from '../../domain/taggedRecord';
import type { SyncedVersion } from '../../storage/entities/syncedVersionEntity';
import { writeSyncedVersion } from '../../storage/repositories/syncedVersionRepository';
import { findRecords } from '../../storage/repositories/taggedRecordRepository';
import type { RecordPayload } from '../format/payloads';
import { mergeRecords } from '../mergeRecords';
import { taggedRecordSchema } from '../recordSchemas';
import { replaceSyncedVersion, type SyncRun } from './syncRun';

export interface IncomingVersion extends RecordPayload {
    version: SyncedVersion;
}

type VersionOrder = Pick<SyncedVersion, 'updatedAt' | 'deviceId'>;

function isLaterVersion(first: VersionOrder, second: VersionOrder): boolean {
    return first.updatedAt === second.updatedAt ? first.deviceId > second.deviceId : first.updatedAt > second.updatedAt;
}

/** The schema gives both records the same property order. */
function isSameContent(stored: TaggedRecord, incoming: TaggedRecord): boolean {
    return JSON.stringify(taggedRecordSchema.safeParse(stored).data) === JSON.stringify(incoming);
}

export function winsOverStored(run: SyncRun, { content, version }: IncomingVersion, stored?: TaggedRecord): boolean {
    if (!stored) return true;

    const { updatedAt } = stored.record;
    const syncedVersion = run.syncedVersions.get(getRecordKey(version.kind, version.id));

    if (syncedVersion?.updatedAt === updatedAt) return isLaterVersion(version, syncedVersion);

    // The stored record is pending. If the cloud already has it, as after a restore, it needs no upload.
    return isLaterVersion(version, { updatedAt, deviceId: run.deviceId }) || isSameContent(stored, content);
}

/** Returns at most one version of each record, by `getRecordKey`. */
async function selectWinners(run: SyncRun, manager: EntityManager, incomingVersions: IncomingVersion[]) {
    const storedRecords = await findRecords(
        manager,
        incomingVersions.map(({ content }) => getReference(content))
    );
    const winners = new Map<string, IncomingVersion>();

    for (const incoming of incomingVersions) {
        const key = getRecordKey(incoming.version.kind, incoming.version.id);
        const rival = winners.get(key);
        const isWinner = rival
            ? isLaterVersion(incoming.version, rival.version)
            : winsOverStored(run, incoming, storedRecords.get(key));

        if (isWinner) winners.set(key, incoming);
    }

    return winners;
}

/** Merges the winning versions in one transaction, and marks the objects of the losing versions as superseded. */
export async function applyVersions(run: SyncRun, incomingVersions: IncomingVersion[]): Promise<void> {
    if (incomingVersions.length === 0) return;

    const { database, pageStore, services } = run.context;
    const obsoleteFilePaths: string[] = [];
    const winners = await database.transact(async (manager) => {
        const selection = await selectWinners(run, manager, incomingVersions);
        const payloads = [...selection.values()];

        await mergeRecords(
            { manager, now: services.clock.getNow(), obsoleteFilePaths },
            payloads.map(({ content }) => content),
            { winsTies: true, owners: payloads.flatMap(({ owner }) => owner ?? []) }
        );

        for (const { version } of payloads) await writeSyncedVersion(manager, version);

        return selection;
    });

    for (const { version } of incomingVersions) run.supersededIds.add(version.objectId);
    for (const { version } of winners.values()) replaceSyncedVersion(run, version);
    if (winners.size > 0) run.onMerge?.();

    await pageStore.deletePages(obsoleteFilePaths);
}
