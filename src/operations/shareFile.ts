import type { EntityManager } from 'typeorm';

import type { OperationContext } from './context';
import { ExpectedError } from '../domain/errors';
import { createShareDetails, createShareLogEntry, type ShareDetails, type ShareSubject } from '../domain/shareLog';
import type { ShareResult } from '../services/sharing';
import { readSetting, writeSetting } from '../storage/repositories/settingRepository';
import { writeShareLogEntry } from '../storage/repositories/shareLogRepository';
import { pendingSharesSetting } from '../storage/settings/shareSettings';

export interface OutgoingFile {
    fileName: string;
    mimeType: string;
    bytes: Uint8Array;
    subject: ShareSubject;
}

async function updatePendingShares(manager: EntityManager, update: (shares: ShareDetails[]) => ShareDetails[]) {
    await writeSetting(manager, pendingSharesSetting, update(await readSetting(manager, pendingSharesSetting)));
}

function settlePendingShare({ database, services }: OperationContext, details: ShareDetails, result: ShareResult) {
    return database.transact(async (manager) => {
        await updatePendingShares(manager, (shares) => shares.filter(({ id }) => id !== details.id));

        if (result.isCompleted) {
            const entry = createShareLogEntry(details, result.destination, services.clock.getNow());

            await writeShareLogEntry(manager, entry);
        }
    });
}

/**
 * Opens the share sheet and logs a completed share. The share is stored as pending first, so that it is still logged
 * if the app ends or the sheet never reports. A shared file remains until the next launch: its receiver may read it
 * after the sheet has closed.
 */
export async function shareFile(context: OperationContext, file: OutgoingFile): Promise<ShareResult> {
    const { cipher, clock, fileStore, sharing } = context.services;
    const details = createShareDetails(cipher.createUuid(), clock.getNow(), file.subject);
    const uri = await fileStore.writeTemporaryFile(file.fileName, file.bytes);
    let result: ShareResult = { isCompleted: false };

    try {
        await context.database.transact((manager) => updatePendingShares(manager, (shares) => [...shares, details]));

        result = await sharing.shareFile(uri, file.mimeType).catch((cause) => {
            throw new ExpectedError(
                `The share sheet failed for mimeType ${file.mimeType}`,
                'The share sheet didn’t open, so nothing left this phone. Please try again.',
                { cause }
            );
        });

        return result;
    } finally {
        await settlePendingShare(context, details, result).catch(context.reportError);
        if (!result.isCompleted) await fileStore.deleteTemporaryFile(uri);
    }
}

/** Logs the shares that an earlier launch left pending, with an unknown destination. Returns their count. */
export async function logInterruptedShares(context: OperationContext): Promise<number> {
    const shares = await context.database.read((manager) => readSetting(manager, pendingSharesSetting));

    for (const details of shares) await settlePendingShare(context, details, { isCompleted: true, destination: null });

    return shares.length;
}
