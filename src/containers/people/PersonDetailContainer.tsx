import { StyleSheet, View } from 'react-native';

import { DeletePersonButton } from './DeletePersonButton';
import { PersonDocuments } from './PersonDocuments';
import { formatPersonSummary } from './personLabels';
import { EditPencilIcon, LockIcon, PlusIcon, UserIcon } from '../../assets/icons';
import { ActionButton } from '../../components/atoms/ActionButton';
import { AppText } from '../../components/atoms/AppText';
import { Avatar } from '../../components/atoms/Avatar';
import { EmptyState } from '../../components/molecules/EmptyState';
import { Notice } from '../../components/molecules/Notice';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import { isUnnamedSelf } from '../../domain/people';
import { FREE_PERSON_LIMIT } from '../../domain/tierLimits';
import { useDocuments } from '../../store/documents';
import { usePerson, useReadOnlyPersonIds } from '../../store/people';

interface PersonDetailContainerProps {
    personId: string;
    onBack(): void;
    onEdit(): void;
    onAddDocument(): void;
    onOpenDocument(documentId: string): void;
    onUpgrade(): void;
}

export function PersonDetailContainer(props: PersonDetailContainerProps) {
    const { personId, onBack, onEdit } = props;
    const person = usePerson(personId);
    const isReadOnly = useReadOnlyPersonIds().has(personId);
    const documents = useDocuments().filter((document) => document.personId === personId);
    const currentDocuments = documents.filter(({ status }) => status !== 'archived');

    if (!person) {
        return (
            <ScreenLayout header={{ title: 'Person', onBack }}>
                <EmptyState icon={UserIcon} title="Person deleted" message="Their documents were deleted too.">
                    <ActionButton label="Back to People" onPress={onBack} />
                </EmptyState>
            </ScreenLayout>
        );
    }

    const editAction = { icon: EditPencilIcon, label: 'Edit person', onPress: onEdit };

    return (
        <ScreenLayout
            header={{ title: 'Person', onBack, action: isReadOnly ? undefined : editAction }}
            footer={!isReadOnly && <ActionButton label="Add document" icon={PlusIcon} onPress={props.onAddDocument} />}
        >
            <View style={styles.profile}>
                <Avatar person={person} size={88} />
                <AppText variant="title" role="heading" isCentered style={styles.name}>
                    {person.name}
                </AppText>
                <AppText variant="hint" isCentered>
                    {formatPersonSummary(person, currentDocuments.length)}
                </AppText>
            </View>
            {isUnnamedSelf(person) && (
                <Notice
                    icon={UserIcon}
                    message="Add your name, and Validay fills it in on your new documents."
                    actions={[{ label: 'Add my name', onPress: onEdit }]}
                />
            )}
            {isReadOnly && (
                <Notice
                    icon={LockIcon}
                    tone="warning"
                    title="Read-only on the free plan"
                    message={`The free plan covers ${FREE_PERSON_LIMIT} people. You can still view, export and delete these documents, and their reminders keep working.`}
                    actions={[{ label: 'Upgrade to make changes', onPress: props.onUpgrade }]}
                />
            )}
            <PersonDocuments documents={currentDocuments} onOpenDocument={props.onOpenDocument} />
            {!person.isSelf && <DeletePersonButton person={person} documents={documents} onDeleted={onBack} />}
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    profile: { alignItems: 'center', paddingVertical: 8 },
    name: { alignSelf: 'stretch', marginTop: 12, marginBottom: 2 },
});
