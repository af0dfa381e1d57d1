import type { EntityManager } from 'typeorm';

import { ExpectedError } from '../domain/errors';
import { createShareDetails, createShareLogEntry, type ShareDetails, type ShareSubject } from '../domain/shareLog';
import { readSetting, writeSetting } from '../storage/repositories/settingRepository';
import { writeShareLogEntry } from '../storage/repositories/shareLogRepository';
import { pendingSharesSetting } from '../storage/settings/shareSettings';
import type { OperationContext } from './context';

export interface OutgoingFile {
    fileName: string;
    mimeType: string;
    bytes: Uint8Array;
    subject: ShareSubject;
}

export interface CompletedShare {
    details: ShareDetails;
    destination: string | null;
}

async function addPendingShare(manager: EntityManager, details: ShareDetails): Promise<void> {
    await writeSetting(manager, pendingSharesSetting, [...(await readSetting(manager, pendingSharesSetting)), details]);
}

async function removePendingShare(manager: EntityManager, shareId: string): Promise<void> {
    const shares = await readSetting(manager, pendingSharesSetting);

    await writeSetting(
        manager,
        pendingSharesSetting,
        shares.filter(({ id }) => id !== shareId)
    );
}

/**
 * Opens the share sheet, and resolves to null on cancel. The share is stored as pending until `logCompletedShare`, so
 * that it is still logged if the app ends or the sheet never reports. A shared file remains until the next launch: its
 * receiver may read it after the sheet has closed.
 */
export async function shareFile(context: OperationContext, file: OutgoingFile): Promise<CompletedShare | null> {
    const { database, services } = context;
    const details = createShareDetails(services.cipher.createUuid(), services.clock.getNow(), file.subject);
    const uri = await services.fileStore.writeTemporaryFile(file.fileName, file.bytes);

    async function discardShare() {
        await database.transact((manager) => removePendingShare(manager, details.id)).catch(context.reportError);
        await services.fileStore.deleteTemporaryFile(uri);
    }

    try {
        await database.transact((manager) => addPendingShare(manager, details));

        const result = await services.sharing.shareFile(uri, file.mimeType);

        if (result.isCompleted) return { details, destination: result.destination };
    } catch (cause) {
        await discardShare();

        throw new ExpectedError(
            `Sharing a file of mimeType ${file.mimeType} failed`,
            'The share sheet didn’t open, so nothing left this phone. Please try again.',
            { cause }
        );
    }

    await discardShare();

    return null;
}

export function logCompletedShare({ database, services }: OperationContext, { details, destination }: CompletedShare) {
    return database.transact(async (manager) => {
        await removePendingShare(manager, details.id);
        await writeShareLogEntry(manager, createShareLogEntry(details, destination, services.clock.getNow()));
    });
}

/** Logs the shares that an earlier launch left pending, with an unknown destination. Returns their count. */
export async function logInterruptedShares(context: OperationContext): Promise<number> {
    const shares = await context.database.read((manager) => readSetting(manager, pendingSharesSetting));

    for (const details of shares) await logCompletedShare(context, { details, destination: null });

    return shares.length;
}
