import { isCausedByClosedStorage } from '../domain/errors';
import type { OperationContext } from '../operations/context';
import type { BackupReader } from '../services/backupFiles';
import { listAllRecords } from '../storage/repositories/taggedRecordRepository';
import { readArchiveHeader } from '../sync/backup/archive';
import { BackupError, type BackupErrorCode } from '../sync/backup/backupError';
import { restoreBackup, type RestoreSummary } from '../sync/backup/restoreBackup';
import { type DeletedItem, listDeletedItems } from '../sync/backup/restorePlan';
import { type BackupFile, type VerifiedBackup, verifyBackup } from '../sync/backup/verifyBackup';
import { findRecoveryKey } from '../sync/keys/keyring';
import type { RecoveryKey } from '../sync/keys/recoveryKey';
import { showError } from './errorStore';
import { createSessionStore } from './sessionStore';
import { useOperation } from './useOperation';

export type RestoreStep =
    | { name: 'start' }
    | { name: 'picking' }
    | { name: 'needsKey'; file: BackupFile }
    | { name: 'verifying'; fraction: number }
    | { name: 'ready'; file: BackupFile; backup: VerifiedBackup; deletedItems: DeletedItem[] }
    | { name: 'restoring'; fraction: number }
    | { name: 'refused'; code: BackupErrorCode }
    | { name: 'done'; summary: RestoreSummary };

/** Outlives the screen, which unmounts if the app locks behind the picker or while the user looks up the key. */
const useRestoreStore = createSessionStore<{ step: RestoreStep }>(() => ({ step: { name: 'start' } }));

export function useRestoreStep(): RestoreStep {
    return useRestoreStore((state) => state.step);
}

function getStep(): RestoreStep {
    return useRestoreStore.getState().step;
}

function setStep(step: RestoreStep): void {
    useRestoreStore.setState({ step });
}

export function isRestoreRunning({ name }: RestoreStep): boolean {
    return name === 'picking' || name === 'verifying' || name === 'restoring';
}

/** Closes the picked file and returns to the first step. A running step is left to finish. */
export function dismissRestore(): void {
    const step = getStep();

    if (isRestoreRunning(step)) return;

    setStep({ name: 'start' });
    if ('file' in step) step.file.reader.close().catch(showError);
}

async function handleReadFailure(error: unknown, reader: BackupReader | null): Promise<void> {
    setStep(error instanceof BackupError ? { name: 'refused', code: error.code } : { name: 'start' });
    await reader?.close();
    if (!(error instanceof BackupError)) throw error;
}

async function verifyFile({ services, database }: OperationContext, file: BackupFile, key: RecoveryKey): Promise<void> {
    const setFraction = (fraction: number) => setStep({ name: 'verifying', fraction });

    setFraction(0);

    const backup = await verifyBackup(services.cipher, file, key, setFraction);
    const deletedItems = listDeletedItems(backup.records, await database.read(listAllRecords));

    setStep({ name: 'ready', file, backup, deletedItems });
}

async function pickBackup(context: OperationContext): Promise<void> {
    if (isRestoreRunning(getStep())) return;

    let reader: BackupReader | null = null;

    setStep({ name: 'picking' });

    try {
        reader = await context.services.backupFiles.openFile();
        if (!reader) return setStep({ name: 'start' });

        const file = { reader, header: await readArchiveHeader(reader) };
        const key = await findRecoveryKey(context.services.keyStore, file.header.keyId);

        if (key) await verifyFile(context, file, key);
        else setStep({ name: 'needsKey', file });
    } catch (error) {
        await handleReadFailure(error, reader);
    }
}

async function unlockBackup(context: OperationContext, key: RecoveryKey): Promise<void> {
    const step = getStep();

    if (step.name !== 'needsKey') return;

    await verifyFile(context, step.file, key).catch((error) => handleReadFailure(error, step.file.reader));
}

/** Returns to the `ready` step on failure, so the user can try again. */
async function applyBackup(context: OperationContext, selectedIds: ReadonlySet<string>): Promise<void> {
    const step = getStep();
    const onProgress = (fraction: number) => setStep({ name: 'restoring', fraction });

    if (step.name !== 'ready') return;

    onProgress(0);

    try {
        setStep({ name: 'done', summary: await restoreBackup(context, step.backup, { selectedIds, onProgress }) });
    } catch (error) {
        setStep(isCausedByClosedStorage(error) ? { name: 'start' } : step);
        throw error;
    }

    await step.file.reader.close().catch(context.reportError);
}

export function usePickBackup() {
    return useOperation(pickBackup, 'Couldn’t read this file');
}

export function useUnlockBackup() {
    return useOperation(unlockBackup, 'Couldn’t read this file');
}

export function useApplyBackup() {
    return useOperation(applyBackup, 'Couldn’t restore this backup');
}
