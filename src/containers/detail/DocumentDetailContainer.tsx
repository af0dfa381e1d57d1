import { TrashIcon } from '../../assets/icons';
import { ActionButton } from '../../components/atoms/ActionButton';
import { EmptyState } from '../../components/molecules/EmptyState';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import { useDocument } from '../../store/documents';
import { usePerson } from '../../store/people';
import { DocumentDetail, type DocumentDetailCallbacks } from './DocumentDetail';

export function DocumentDetailContainer({
    documentId,
    ...callbacks
}: DocumentDetailCallbacks & { documentId: string }) {
    const document = useDocument(documentId);
    const person = usePerson(document?.personId);

    if (document && person) return <DocumentDetail document={document} person={person} {...callbacks} />;

    return (
        <ScreenLayout header={{ title: 'Document', onBack: callbacks.onBack }}>
            <EmptyState
                icon={TrashIcon}
                tone="neutral"
                title="This document was deleted"
                message="It’s no longer on this phone, and you won’t get any more reminders for it."
            >
                <ActionButton label="Go back" onPress={callbacks.onBack} />
            </EmptyState>
        </ScreenLayout>
    );
}
