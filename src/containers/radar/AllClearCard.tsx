import { CheckIcon } from '../../assets/icons';
import { Card } from '../../components/atoms/Card';
import { IconBadge } from '../../components/atoms/IconBadge';
import { ListRow } from '../../components/molecules/ListRow';
import { formatDate } from '../../domain/dateFormat';
import { BAND_MAX_DAYS } from '../../domain/expiry';
import { formatOwnedTitle } from '../../domain/labels';
import type { Radar } from '../../domain/radar';

/** Replaces the attention card when no document needs attention. */
export function AllClearCard({ radar, onOpenDocument }: { radar: Radar; onOpenDocument(documentId: string): void }) {
    const next = radar.nextBeyondBands;
    const isAnythingDue = radar.bands.some(({ entries }) => entries.length > 0);

    return (
        <Card>
            <ListRow
                leading={<IconBadge icon={CheckIcon} shape="disc" tone="success" size={48} />}
                title={
                    isAnythingDue
                        ? 'Everything due is being renewed'
                        : `Nothing due in the next ${BAND_MAX_DAYS.monthsOut} days`
                }
                subtitle={
                    next
                        ? `Next: ${formatOwnedTitle(next.person, next.document.title)}, ${formatDate(next.expiryDate)}`
                        : 'No expiry dates further ahead'
                }
                onPress={next ? () => onOpenDocument(next.document.id) : undefined}
                style={{ paddingVertical: 16 }}
            />
        </Card>
    );
}
