import { ArchiveIcon, BadgeCheckIcon } from '../../assets/icons';
import { DividedCard } from '../../components/atoms/Card';
import { IconBadge } from '../../components/atoms/IconBadge';
import { Pill } from '../../components/atoms/Pill';
import { ListRow } from '../../components/molecules/ListRow';
import { Section } from '../../components/molecules/Section';
import { formatDate } from '../../domain/dateFormat';
import type { IdentityDocument } from '../../domain/records';
import { DocumentNumberLine } from '../documents/DocumentNumberLine';

interface RenewalHistoryProps {
    /** Newest first. */
    history: IdentityDocument[];
    shownDocumentId: string;
    onOpenDocument(documentId: string): void;
}

export function RenewalHistory({ history, shownDocumentId, onOpenDocument }: RenewalHistoryProps) {
    if (history.length < 2) return null;

    return (
        <Section title="Renewal history">
            <DividedCard>
                {history.map((document) => {
                    const { id, status, expiryDate } = document;
                    const isArchived = status === 'archived';
                    const isShown = id === shownDocumentId;
                    const title = expiryDate ? `Until ${formatDate(expiryDate)}` : 'No expiry';

                    return (
                        <ListRow
                            key={id}
                            aria-label={`${isArchived ? 'Archived' : 'Current'} version, ${title}`}
                            leading={
                                <IconBadge
                                    icon={isArchived ? ArchiveIcon : BadgeCheckIcon}
                                    shape="disc"
                                    tone={isArchived ? 'neutral' : 'success'}
                                />
                            }
                            title={title}
                            subtitle={<DocumentNumberLine document={document} />}
                            status={isShown && <Pill label="This one" tone="accent" />}
                            onPress={isShown ? undefined : () => onOpenDocument(id)}
                        />
                    );
                })}
            </DividedCard>
        </Section>
    );
}
