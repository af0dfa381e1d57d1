import { Mutex } from 'async-mutex';
import type { EntityManager } from 'typeorm';

import { ExpectedError } from '../domain/errors';
import { formatOwnedTitle } from '../domain/labels';
import { INITIAL_SELF } from '../domain/people';
import type { ScheduledReminder } from '../domain/records';
import { type PlannedReminder, planReminders } from '../domain/reminderPlan';
import { listPeople } from '../storage/repositories/personRepository';
import {
    deleteScheduledReminders,
    insertScheduledReminders,
    listRemindedDocuments,
    listScheduledReminders,
} from '../storage/repositories/reminderRepository';
import { getDocumentTypeName } from '../templates/lookup';
import type { OperationContext } from './context';

/** Concurrent runs would each schedule the same missing reminder. */
const reconcileMutex = new Mutex();

function getReminderKey({ documentId, fireAt, text }: PlannedReminder | ScheduledReminder): string {
    return `${documentId} ${new Date(fireAt).getTime()} ${text}`;
}

async function loadReminderPlan(manager: EntityManager, now: Date): Promise<PlannedReminder[]> {
    const people = await listPeople(manager);

    return planReminders(await listRemindedDocuments(manager), now, ({ personId, templateId }) =>
        formatOwnedTitle(
            people.find((person) => person.id === personId) ?? INITIAL_SELF,
            getDocumentTypeName(templateId)
        )
    );
}

async function applyReminderPlan(
    { database, services }: OperationContext,
    shouldRescheduleAll: boolean
): Promise<void> {
    const { reminders, clock, cipher } = services;
    const isPermitted = (await reminders.permission()) === 'granted';
    const plan = isPermitted ? await database.read((manager) => loadReminderPlan(manager, clock.getNow())) : [];
    const missingReminders = new Map(plan.map((reminder) => [getReminderKey(reminder), reminder]));
    const surplusSystemIds = new Set(await reminders.listScheduled());
    const staleIds: string[] = [];

    for (const stored of await database.read(listScheduledReminders)) {
        const key = getReminderKey(stored);

        if (!shouldRescheduleAll && missingReminders.has(key) && surplusSystemIds.has(stored.systemNotificationId)) {
            missingReminders.delete(key);
            surplusSystemIds.delete(stored.systemNotificationId);
        } else {
            staleIds.push(stored.id);
        }
    }

    // Cancelling first keeps the pending count under the iOS limit.
    for (const systemId of surplusSystemIds) await reminders.cancel(systemId);

    const newReminders: ScheduledReminder[] = [];

    for (const reminder of missingReminders.values()) {
        const systemNotificationId = await reminders.schedule(reminder.documentId, reminder.fireAt, reminder.text);

        newReminders.push({
            ...reminder,
            id: cipher.createUuid(),
            fireAt: reminder.fireAt.toISOString(),
            systemNotificationId,
        });
    }

    await database.transact(async (manager) => {
        await deleteScheduledReminders(manager, staleIds);
        await insertScheduledReminders(manager, newReminders);
    });
}

/**
 * Makes the system's pending notifications equal the plan, without touching the ones that already match. Safe to call at
 * any time. `shouldRescheduleAll` is for launch: Android still lists the alarms that a force-stop cleared.
 */
export async function reconcileReminders(
    context: OperationContext,
    { shouldRescheduleAll = false } = {}
): Promise<void> {
    try {
        await reconcileMutex.runExclusive(() => applyReminderPlan(context, shouldRescheduleAll));
    } catch (cause) {
        throw new ExpectedError(
            'Failed to reconcile the scheduled reminders',
            'Your documents are saved, but their reminders couldn’t be updated. Validay will try again when you next open it.',
            { cause }
        );
    }
}
