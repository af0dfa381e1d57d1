import { MultiplePagesIcon } from '../../assets/icons';
import { Card, DividedCard } from '../../components/atoms/Card';
import { IconBadge } from '../../components/atoms/IconBadge';
import { ListRow } from '../../components/molecules/ListRow';
import { Section } from '../../components/molecules/Section';
import { compareExpiryDates } from '../../domain/documentSearch';
import type { IdentityDocument } from '../../domain/records';
import { DocumentRow } from '../documents/DocumentRow';

interface PersonDocumentsProps {
    documents: IdentityDocument[];
    onOpenDocument(documentId: string): void;
}

export function PersonDocuments({ documents, onOpenDocument }: PersonDocumentsProps) {
    return (
        <Section title="Documents">
            {documents.length === 0 ? (
                <Card>
                    <ListRow
                        leading={<IconBadge icon={MultiplePagesIcon} shape="tile" />}
                        title="Nothing here yet"
                        subtitle="Passports, IDs and visas appear here, soonest to expire first."
                    />
                </Card>
            ) : (
                <DividedCard>
                    {[...documents].sort(compareExpiryDates).map((document) => (
                        <DocumentRow
                            key={document.id}
                            document={document}
                            onPress={() => onOpenDocument(document.id)}
                        />
                    ))}
                </DividedCard>
            )}
        </Section>
    );
}
