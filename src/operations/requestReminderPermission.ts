import type { OperationContext } from './context';
import { reconcileReminders } from './reconcileReminders';

/** Shows the system prompt if the user has not answered it yet. */
export async function requestReminderPermission(context: OperationContext): Promise<void> {
    const { reminders } = context.services;

    if ((await reminders.permission()) !== 'undetermined') return;

    await reminders.requestPermission();
    await reconcileReminders(context);
}
