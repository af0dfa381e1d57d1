import { type QueryClient, useQuery } from '@tanstack/react-query';

import { requestReminderPermission } from '../operations/requestReminderPermission';
import { saveDefaultOffsets } from '../operations/saveDefaultOffsets';
import { useServices } from '../services/useServices';
import { showError } from './errorStore';
import { createSessionStore } from './sessionStore';
import { STORED_QUERY_KEY } from './storedQuery';
import { useOperation } from './useOperation';

/** Under `STORED_QUERY_KEY`, so that it is refreshed after the operation that requests the permission. */
const REMINDER_STATUS_KEY = [STORED_QUERY_KEY, 'reminderStatus'];

/** The document of a tapped notification, until the navigator is mounted and opens it. */
export const useTappedReminderStore = createSessionStore<{ documentId: string | null }>(() => ({ documentId: null }));

/** Undefined until the system has answered. */
export function useReminderStatus() {
    const { reminders } = useServices();

    return useQuery({
        queryKey: REMINDER_STATUS_KEY,
        queryFn: async () => ({
            permission: await reminders.permission(),
            isHibernationEnabled: await reminders.isHibernationEnabled(),
        }),
    }).data;
}

export function refreshReminderStatus(queryClient: QueryClient): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: REMINDER_STATUS_KEY });
}

export function useRequestReminderPermission() {
    return useOperation(requestReminderPermission, 'Couldn’t turn on reminders');
}

export function useSaveDefaultOffsets() {
    return useOperation(saveDefaultOffsets, 'Couldn’t save your reminders');
}

export function useOpenHibernationSettings(): () => void {
    const { reminders } = useServices();

    return () => void reminders.openHibernationSettings().catch(showError);
}
