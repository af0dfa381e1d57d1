import { LockIcon } from '../../assets/icons';
import { Notice } from '../../components/molecules/Notice';
import { FREE_PERSON_LIMIT } from '../../domain/tierLimits';

/** For a person beyond the free tier's limit, and for that person's documents. */
export function ReadOnlyNotice({ onUpgrade }: { onUpgrade(): void }) {
    return (
        <Notice
            icon={LockIcon}
            tone="warning"
            title="Read-only on the free plan"
            message={`The free plan covers ${FREE_PERSON_LIMIT} people. You can still view, export and delete this person’s documents, and their reminders keep working.`}
            actions={[{ label: 'Upgrade to make changes', onPress: onUpgrade }]}
        />
    );
}
