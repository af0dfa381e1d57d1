import type { ReminderPermission } from '../../src/services/reminders';
import type { FakeReminders } from '../fakeReminders';

const STORAGE_KEY = 'reminderPermission';

/** Keeps the permission across a reload, as a phone keeps it across a launch. */
export function persistReminderPermission(reminders: FakeReminders): void {
    reminders.currentPermission = (localStorage.getItem(STORAGE_KEY) as ReminderPermission | null) ?? 'undetermined';
    addEventListener('pagehide', () => localStorage.setItem(STORAGE_KEY, reminders.currentPermission));
}
