import { openSettings } from 'expo-linking';
import { useState } from 'react';

import { BellIcon, BellOffIcon } from '../../assets/icons';
import { getLocalDate } from '../../domain/calendarDate';
import { formatDate, formatTime } from '../../domain/dateFormat';
import type { IdentityDocument } from '../../domain/records';
import { getNextReminderTime } from '../../domain/reminderPlan';
import { useServices } from '../../services/useServices';
import { useAddExpiryDayReminder } from '../../store/documents';
import { showError } from '../../store/errorStore';
import { useReminderStatus, useRequestReminderPermission } from '../../store/reminders';
import { showSuccess } from '../../store/snackbarStore';
import { useForegroundListener } from '../../store/useForegroundListener';
import { StatusLine } from './StatusLine';

/** Says when the next reminder fires, or why none will. */
export function ReminderLine({ document, isReadOnly }: { document: IdentityDocument; isReadOnly: boolean }) {
    const { clock } = useServices();
    const [now, setNow] = useState(() => clock.getNow());
    const permission = useReminderStatus()?.permission;
    const requestPermission = useRequestReminderPermission();
    const addReminder = useAddExpiryDayReminder();
    const fireTime = getNextReminderTime(document, now);

    useForegroundListener(() => setNow(clock.getNow()));

    if (!fireTime) {
        const canAddReminder =
            !isReadOnly &&
            document.status === 'active' &&
            getNextReminderTime({ ...document, reminderOffsets: [0] }, now);
        const addAction = {
            label: 'Remind me on the expiry day',
            onPress: () => addReminder.mutate(document.id, { onSuccess: () => showSuccess('Reminder added') }),
        };

        return (
            <StatusLine
                icon={BellOffIcon}
                text={document.reminderOffsets.length === 0 ? 'No reminders set' : 'All reminder dates have passed'}
                action={canAddReminder ? addAction : undefined}
            />
        );
    }

    if (!permission) return null;

    if (permission === 'granted') {
        const text = `Next reminder ${formatDate(getLocalDate(fireTime))}, ${formatTime(fireTime)}`;

        return <StatusLine icon={BellIcon} text={text} />;
    }

    return (
        <StatusLine
            icon={BellOffIcon}
            text="Notifications are off, so you won’t be reminded"
            action={
                permission === 'denied'
                    ? { label: 'Open settings', onPress: () => openSettings().catch(showError) }
                    : { label: 'Turn on reminders', onPress: requestPermission.mutate }
            }
        />
    );
}
