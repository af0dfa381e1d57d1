import type { EntityManager } from 'typeorm';

import type { OperationContext } from './context';
import { reconcileReminders } from './reconcileReminders';

export interface Change {
    manager: EntityManager;
    now: Date;
    /** Page files to delete once the transaction has committed. */
    obsoleteFilePaths: string[];
}

/** Runs `applyChange` in one transaction, then deletes obsolete page files and updates the reminders. */
export async function commitChange<Result>(
    context: OperationContext,
    applyChange: (change: Change) => Promise<Result>
): Promise<Result> {
    const obsoleteFilePaths: string[] = [];
    const result = await context.database.transact((manager) =>
        applyChange({ manager, now: context.services.clock.getNow(), obsoleteFilePaths })
    );

    await context.pageStore.deletePages(obsoleteFilePaths).catch(context.reportError);
    await reconcileReminders(context).catch(context.reportError);

    return result;
}
