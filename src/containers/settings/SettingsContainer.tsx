import { BellIcon, ShieldCheckIcon } from '../../assets/icons';
import { Notice } from '../../components/molecules/Notice';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import { Section } from '../../components/molecules/Section';
import { SettingRow } from '../../components/molecules/SettingRow';
import { formatReminderOffsets } from '../../domain/labels';
import { defaultOffsetsSetting } from '../../storage/settings/reminderSettings';
import { useSetting } from '../../store/settings';
import { BackupRow } from '../backup/BackupRow';
import { ProBanner } from '../billing/ProBanner';
import { RestorePurchasesRow } from '../billing/RestorePurchasesRow';
import { CalendarExportRow } from '../calendar/CalendarExportRow';
import { ShareLogRow } from '../export/ShareLogRow';
import { AppLockRow } from '../lock/AppLockRow';
import { DeleteAllDataRow } from '../lock/DeleteAllDataRow';
import { HibernationRow } from '../reminders/HibernationRow';
import { SyncRow } from '../sync/SyncRow';

interface SettingsContainerProps {
    onUpgrade(reason?: 'sync'): void;
    onOpenShareLog(): void;
    onOpenDefaultReminders(): void;
    onOpenSync(): void;
    onOpenBackup(): void;
}

export function SettingsContainer({
    onUpgrade,
    onOpenShareLog,
    onOpenDefaultReminders,
    onOpenSync,
    onOpenBackup,
}: SettingsContainerProps) {
    const defaultOffsets = useSetting(defaultOffsetsSetting);

    return (
        <ScreenLayout header={{ title: 'Settings' }}>
            <ProBanner onUpgrade={() => onUpgrade()} />
            <Section title="Privacy">
                <AppLockRow />
                <ShareLogRow onOpen={onOpenShareLog} />
            </Section>
            <Section title="Reminders">
                <SettingRow
                    icon={BellIcon}
                    title="Default reminders"
                    subtitle={formatReminderOffsets(defaultOffsets)}
                    onPress={onOpenDefaultReminders}
                />
                <HibernationRow />
                <CalendarExportRow />
            </Section>
            <Section title="Your data">
                <SyncRow onOpen={onOpenSync} onUpgrade={() => onUpgrade('sync')} />
                <BackupRow onOpen={onOpenBackup} />
                <RestorePurchasesRow />
                <DeleteAllDataRow />
            </Section>
            <Notice
                icon={ShieldCheckIcon}
                message="Validay has no account, no server and no analytics. We never see your documents."
            />
        </ScreenLayout>
    );
}
