import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { reconcileReminders } from '../../operations/reconcileReminders';
import { refreshReminderStatus, useTappedReminderStore } from '../../store/reminders';
import { useOperationContext } from '../../store/session';
import { useForegroundListener } from '../../store/useForegroundListener';

export function useReminderLifecycle(): void {
    const context = useOperationContext();
    const queryClient = useQueryClient();

    useEffect(() => {
        reconcileReminders(context, { shouldRescheduleAll: true }).catch(context.reportError);

        return context.services.reminders.onTap((documentId) => useTappedReminderStore.setState({ documentId }));
    }, [context]);

    // The permission, the time zone and the set of due reminders can all change in the background.
    useForegroundListener(() => {
        void refreshReminderStatus(queryClient);
        reconcileReminders(context).catch(context.reportError);
    });
}
