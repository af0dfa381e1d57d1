import type { EntityManager } from 'typeorm';

import { EPOCH_TIMESTAMP } from '../../domain/records';
import { commitChange } from '../../operations/commitChange';
import type { OperationContext } from '../../operations/context';
import { PAGE_VARIANTS } from '../../storage/pageStore';
import { listReferencedFilePaths } from '../../storage/repositories/pageRepository';
import { readContentRevision } from '../../storage/repositories/revisionRepository';
import { writeSetting } from '../../storage/repositories/settingRepository';
import { listAllRecords } from '../../storage/repositories/taggedRecordRepository';
import { lastBackupSetting } from '../../storage/settings/backupSettings';
import { addRecoveryKey } from '../keys/keyring';
import { mergeRecords } from '../mergeRecords';
import type { ProgressListener } from './createBackup';
import { groupRecords, planRestore, type RestorePlan } from './restorePlan';
import type { VerifiedBackup } from './verifyBackup';

/** Counts the records that were added or updated. */
export interface RestoreSummary {
    personCount: number;
    documentCount: number;
    pageCount: number;
}

interface RestoreOptions {
    /** The ids of the `DeletedItem`s to bring back. */
    selectedIds?: ReadonlySet<string>;
    onProgress?: ProgressListener;
}

/** Also rewrites the files of pages that the device has, which repairs a damaged one. */
async function writePageFiles(
    { pageStore }: OperationContext,
    backup: VerifiedBackup,
    { pageFiles }: RestorePlan,
    onProgress?: ProgressListener
): Promise<void> {
    for (const [index, { backupPageId, filePath }] of pageFiles.entries()) {
        const jpegs = await backup.readPageJpegs(backupPageId);

        for (const variant of PAGE_VARIANTS) await pageStore.writeJpeg(filePath, variant, jpegs[variant]);
        onProgress?.((index + 1) / pageFiles.length);
    }
}

async function deleteUnreferencedFiles({ database, pageStore }: OperationContext, plan: RestorePlan): Promise<void> {
    const referencedPaths = new Set(await database.read(listReferencedFilePaths));
    const plannedPaths = plan.pageFiles.map(({ filePath }) => filePath);

    await pageStore.deletePages(plannedPaths.filter((filePath) => !referencedPaths.has(filePath)));
}

async function recordAsLastBackup(manager: EntityManager, { createdAt, key }: VerifiedBackup): Promise<void> {
    const revision = await readContentRevision(manager);
    const receipt = { createdAt, keyId: key.keyId, revision, destination: null, unreadablePageCount: 0 };

    await writeSetting(manager, lastBackupSetting, receipt);
}

/**
 * Merges `backup` into the device's data. It writes the page files first and then all records in one transaction, so
 * an interruption leaves at most unreferenced files, which the next launch deletes.
 */
export async function restoreBackup(
    context: OperationContext,
    backup: VerifiedBackup,
    { selectedIds = new Set(), onProgress }: RestoreOptions = {}
): Promise<RestoreSummary> {
    const storedRecords = await context.database.read(listAllRecords);
    const isFreshInstall = storedRecords.every(({ record }) => record.updatedAt === EPOCH_TIMESTAMP);
    const plan = planRestore(backup.records, storedRecords, selectedIds);

    try {
        await writePageFiles(context, backup, plan, onProgress);
        await addRecoveryKey(context.services.keyStore, backup.key);

        return await commitChange(context, async (change) => {
            const writtenRecords = await mergeRecords(change, plan.records);
            // An unedited "Me" is not written, but counts as restored on a fresh install.
            const { people, documents, pages } = groupRecords(isFreshInstall ? plan.records : writtenRecords);

            if (isFreshInstall) await recordAsLastBackup(change.manager, backup);

            return { personCount: people.length, documentCount: documents.length, pageCount: pages.length };
        });
    } catch (error) {
        await deleteUnreferencedFiles(context, plan);
        throw error;
    }
}
