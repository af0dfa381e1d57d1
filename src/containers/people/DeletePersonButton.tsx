import { useState } from 'react';

import { TrashIcon } from '../../assets/icons';
import { ActionButton } from '../../components/atoms/ActionButton';
import { ConfirmDialog } from '../../components/molecules/MessageDialog';
import { formatCount } from '../../domain/labels';
import type { IdentityDocument, Person } from '../../domain/records';
import { useDeletePerson } from '../../store/people';
import { showSuccess } from '../../store/snackbarStore';

interface DeletePersonButtonProps {
    person: Person;
    /** Includes archived documents. */
    documents: IdentityDocument[];
    onDeleted(): void;
}

function formatDeletionWarning(documents: IdentityDocument[]): string {
    if (documents.length === 0) return 'They have no documents. This can’t be undone.';

    const archivedCount = documents.filter(({ status }) => status === 'archived').length;
    const archivedText = archivedCount > 0 ? ` (${archivedCount} archived)` : '';

    return `This also deletes their ${formatCount(documents.length, 'document')}${archivedText}, with all pages and reminders. This can’t be undone.`;
}

export function DeletePersonButton({ person, documents, onDeleted }: DeletePersonButtonProps) {
    const [isConfirming, setIsConfirming] = useState(false);
    const deletePerson = useDeletePerson();

    // The deletion unmounts this button, and `mutate` skips the callbacks of an unmounted component.
    function confirmDeletion() {
        deletePerson.mutateAsync(person.id).then(
            () => {
                showSuccess(`${person.name} deleted`);
                onDeleted();
            },
            () => setIsConfirming(false)
        );
    }

    return (
        <>
            <ActionButton
                label="Delete person"
                variant="dangerText"
                icon={TrashIcon}
                onPress={() => setIsConfirming(true)}
            />
            {isConfirming && (
                <ConfirmDialog
                    title={`Delete ${person.name}?`}
                    message={formatDeletionWarning(documents)}
                    confirmLabel="Delete"
                    isDestructive
                    isBusy={deletePerson.isPending}
                    onConfirm={confirmDeletion}
                    onCancel={() => setIsConfirming(false)}
                />
            )}
        </>
    );
}
