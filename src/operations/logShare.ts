import { createShareDetails, createShareLogEntry, type ShareSubject } from '../domain/shareLog';
import { writeShareLogEntry } from '../storage/repositories/shareLogRepository';
import type { OperationContext } from './context';

/** Logs a file that left the device without the share sheet, such as `{ format: 'backup', destination }`. */
export function logShare(
    { database, services: { cipher, clock } }: OperationContext,
    { destination, ...subject }: ShareSubject & { destination: string | null }
): Promise<void> {
    const now = clock.getNow();
    const entry = createShareLogEntry(createShareDetails(cipher.createUuid(), now, subject), destination, now);

    return database.transact((manager) => writeShareLogEntry(manager, entry));
}
