import { HourglassIcon } from '../../assets/icons';
import { SettingRow } from '../../components/molecules/SettingRow';
import { useOpenHibernationSettings, useReminderStatus } from '../../store/reminders';

/** Stays in Settings after the Radar notice is dismissed, for as long as Android may hibernate the app. */
export function HibernationRow() {
    const status = useReminderStatus();
    const openHibernationSettings = useOpenHibernationSettings();

    if (!status?.isHibernationEnabled) return null;

    return (
        <SettingRow
            icon={HourglassIcon}
            title="Keep reminders running"
            subtitle="Android pauses apps you haven’t opened for months"
            onPress={openHibernationSettings}
        />
    );
}
