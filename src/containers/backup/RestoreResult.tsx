import { BellIcon, CheckIcon, GroupIcon } from '../../assets/icons';
import { Notice } from '../../components/molecules/Notice';
import { formatCount } from '../../domain/labels';
import { FREE_PERSON_LIMIT } from '../../domain/tierLimits';
import { useReadOnlyPersonIds } from '../../store/people';
import type { RestoreSummary } from '../../sync/backup/restoreBackup';
import { SummaryCard } from './SummaryCard';

export function RestoreResult({ summary }: { summary: RestoreSummary }) {
    const readOnlyCount = useReadOnlyPersonIds().size;

    if (Object.values(summary).every((count) => count === 0)) {
        return (
            <SummaryCard
                icon={CheckIcon}
                tone="success"
                title="Nothing to add"
                message="The documents on this phone are already up to date."
            />
        );
    }

    return (
        <>
            <SummaryCard
                icon={CheckIcon}
                tone="success"
                title="Backup restored"
                message="Added or updated on this phone"
                counts={summary}
            />
            <Notice icon={BellIcon} message="Each document keeps the reminders you chose for it." />
            {readOnlyCount > 0 && (
                <Notice
                    icon={GroupIcon}
                    tone="accent"
                    title={`${formatCount(readOnlyCount, 'person is', 'people are')} read-only`}
                    message={`The free plan covers ${FREE_PERSON_LIMIT} people. Viewing, reminders and export work for everyone. If you have Pro, use Restore purchases in Settings.`}
                />
            )}
        </>
    );
}
