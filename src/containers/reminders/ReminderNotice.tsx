import { openSettings } from 'expo-linking';

import { BellIcon, BellOffIcon, HourglassIcon } from '../../assets/icons';
import { Notice } from '../../components/molecules/Notice';
import { hibernationNoticeDismissedSetting } from '../../storage/settings/reminderSettings';
import { showError } from '../../store/errorStore';
import { useOpenHibernationSettings, useReminderStatus, useRequestReminderPermission } from '../../store/reminders';
import { useSaveSetting, useSetting } from '../../store/settings';

/** Shows the most serious obstacle to reminders, if there is one. */
export function ReminderNotice({ hasDocuments }: { hasDocuments: boolean }) {
    const status = useReminderStatus();
    const requestPermission = useRequestReminderPermission();
    const openHibernationSettings = useOpenHibernationSettings();
    const isHibernationNoticeDismissed = useSetting(hibernationNoticeDismissedSetting);
    const saveDismissal = useSaveSetting(hibernationNoticeDismissedSetting);

    if (status?.permission === 'denied') {
        return (
            <Notice
                icon={BellOffIcon}
                tone="urgent"
                title="Reminders are off"
                message="Allow notifications to be warned before a document expires."
                actions={[{ label: 'Open settings', onPress: () => openSettings().catch(showError) }]}
            />
        );
    }

    if (!status || !hasDocuments) return null;

    // Documents that came from a backup or from sync never passed through the first save, which asks for permission.
    if (status.permission === 'undetermined') {
        return (
            <Notice
                icon={BellIcon}
                tone="accent"
                title="Get reminded in time"
                message="Validay can warn you months before a document expires."
                actions={[{ label: 'Turn on reminders', onPress: requestPermission.mutate }]}
            />
        );
    }

    if (!status.isHibernationEnabled || isHibernationNoticeDismissed) return null;

    return (
        <Notice
            icon={HourglassIcon}
            tone="warning"
            title="Keep reminders running"
            message="Android stops reminders from apps you haven’t opened for a few months. Turn off “Pause app activity if unused” for Validay."
            actions={[{ label: 'Open settings', onPress: openHibernationSettings }]}
            onDismiss={() => saveDismissal.mutate(true)}
        />
    );
}
