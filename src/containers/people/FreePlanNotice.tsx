import { GroupIcon, LockIcon } from '../../assets/icons';
import { Notice } from '../../components/molecules/Notice';
import { formatCount } from '../../domain/labels';
import { FREE_PERSON_LIMIT } from '../../domain/tierLimits';
import type { UpgradeReason } from '../../types/routes/people';

interface FreePlanNoticeProps {
    personCount: number;
    onUpgrade(reason: UpgradeReason): void;
}

export function FreePlanNotice({ personCount, onUpgrade }: FreePlanNoticeProps) {
    const excessCount = personCount - FREE_PERSON_LIMIT;

    if (excessCount > 0) {
        return (
            <Notice
                icon={LockIcon}
                tone="warning"
                title={`${formatCount(excessCount, 'person is', 'people are')} read-only`}
                message={`The free plan covers ${FREE_PERSON_LIMIT} people. Nothing was deleted, and everyone’s reminders still work.`}
                actions={[{ label: 'Upgrade to edit everyone', onPress: () => onUpgrade('readOnly') }]}
            />
        );
    }

    return (
        <Notice
            icon={GroupIcon}
            message={`${personCount} of ${FREE_PERSON_LIMIT} people on the free plan.`}
            actions={
                excessCount === 0 ? [{ label: 'Upgrade to add everyone', onPress: () => onUpgrade('addPerson') }] : []
            }
        />
    );
}
