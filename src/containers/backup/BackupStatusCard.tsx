import { ArchiveIcon, ClockRotateRightIcon, KeyIcon, ShieldCheckIcon, WarningTriangleIcon } from '../../assets/icons';
import { ProgressBar } from '../../components/atoms/ProgressBar';
import type { BackupReceipt } from '../../storage/settings/backupSettings';
import { useBackupProgressStore, useLastBackup, usePageCount } from '../../store/backup';
import { useDocuments } from '../../store/documents';
import { usePeople } from '../../store/people';
import { formatBackupTime } from './backupLabels';
import { SummaryCard } from './SummaryCard';

const HEADINGS = {
    never: { icon: ArchiveIcon, tone: 'accent', title: 'No backup yet' },
    current: { icon: ShieldCheckIcon, tone: 'success', title: 'Your backup is up to date' },
    outdated: { icon: ClockRotateRightIcon, tone: 'warning', title: 'Some changes aren’t backed up' },
    incomplete: { icon: WarningTriangleIcon, tone: 'warning', title: 'Your backup is incomplete' },
    keyReplaced: { icon: KeyIcon, tone: 'warning', title: 'Make a new backup' },
} as const;

function describeBackup(lastBackup: BackupReceipt | null): string {
    if (!lastBackup) return 'Save everything in one encrypted file, wherever you choose. It’s free.';

    const timeText = `Last backup ${formatBackupTime(lastBackup.createdAt)}`;

    return lastBackup.destination ? `${timeText}, saved to ${lastBackup.destination}` : timeText;
}

export function BackupStatusCard() {
    const { lastBackup, status } = useLastBackup();
    const fraction = useBackupProgressStore((state) => state.fraction);
    const counts = { personCount: usePeople().length, documentCount: useDocuments().length, pageCount: usePageCount() };

    if (fraction === null)
        return <SummaryCard {...HEADINGS[status]} message={describeBackup(lastBackup)} counts={counts} />;

    return (
        <SummaryCard icon={ArchiveIcon} tone="accent" title="Backing up…" message="Keep Validay open." counts={counts}>
            <ProgressBar fraction={fraction} label="Backup progress" />
        </SummaryCard>
    );
}
