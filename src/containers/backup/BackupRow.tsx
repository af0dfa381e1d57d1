import { ArchiveIcon } from '../../assets/icons';
import { SettingRow } from '../../components/molecules/SettingRow';
import { useLastBackup } from '../../store/backup';
import { formatBackupDate } from './backupLabels';

export function BackupRow({ onOpen }: { onOpen(): void }) {
    const { lastBackup, status } = useLastBackup();
    const dateText = lastBackup ? `Last backup ${formatBackupDate(lastBackup.createdAt)}` : 'No backup yet';

    return (
        <SettingRow
            icon={ArchiveIcon}
            title="Backup"
            subtitle={status === 'keyReplaced' ? `${dateText}, with your old key` : dateText}
            onPress={onOpen}
        />
    );
}
