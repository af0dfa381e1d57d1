import { ArchiveIcon } from '../../assets/icons';
import { Notice } from '../../components/molecules/Notice';
import { getDaysBetween } from '../../domain/expiry';
import { backupNoticeDismissalSetting } from '../../storage/settings/backupSettings';
import { syncStateSetting } from '../../storage/settings/syncSettings';
import { useLastBackup } from '../../store/backup';
import { useEntitlement } from '../../store/entitlement';
import { useSaveSetting, useSetting } from '../../store/settings';
import { useToday } from '../../store/todayStore';

const DISMISSAL_DURATION_DAYS = 30;

const MESSAGES = {
    never: 'Your documents are only on this phone. A backup keeps them safe if you lose it.',
    outdated: 'You’ve made changes since your last backup.',
    incomplete: 'Some pages are missing from your last backup.',
    keyReplaced: 'Your recovery key has changed. Make a new backup that opens with it.',
};

export function BackupNotice({ onOpenBackup }: { onOpenBackup(): void }) {
    const { status } = useLastBackup();
    const today = useToday();
    const { isPro } = useEntitlement();
    const isSyncRunning = useSetting(syncStateSetting).enabled && isPro;
    const dismissalDate = useSetting(backupNoticeDismissalSetting);
    const saveDismissalDate = useSaveSetting(backupNoticeDismissalSetting);
    const isDismissed = dismissalDate && Math.abs(getDaysBetween(dismissalDate, today)) < DISMISSAL_DURATION_DAYS;

    if (status === 'current' || isDismissed || (isSyncRunning && status !== 'keyReplaced')) return null;

    return (
        <Notice
            icon={ArchiveIcon}
            message={MESSAGES[status]}
            actions={[{ label: 'Back up', onPress: onOpenBackup }]}
            onDismiss={() => saveDismissalDate.mutate(today)}
        />
    );
}
