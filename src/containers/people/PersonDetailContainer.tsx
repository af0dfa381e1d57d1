import { StyleSheet, View } from 'react-native';

import { EditPencilIcon, PlusIcon, UserIcon } from '../../assets/icons';
import { ActionButton } from '../../components/atoms/ActionButton';
import { AppText } from '../../components/atoms/AppText';
import { Avatar } from '../../components/atoms/Avatar';
import { EmptyState } from '../../components/molecules/EmptyState';
import { Notice } from '../../components/molecules/Notice';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import { isUnnamedSelf } from '../../domain/people';
import { useDocuments } from '../../store/documents';
import { usePerson, useReadOnlyPersonIds } from '../../store/people';
import { ReadOnlyNotice } from '../common/ReadOnlyNotice';
import { DeletePersonButton } from './DeletePersonButton';
import { PersonDocuments } from './PersonDocuments';
import { formatPersonSummary } from './personLabels';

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
            {isReadOnly && <ReadOnlyNotice onUpgrade={props.onUpgrade} />}
            <PersonDocuments documents={currentDocuments} onOpenDocument={props.onOpenDocument} />
            {!person.isSelf && <DeletePersonButton person={person} documents={documents} onDeleted={onBack} />}
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    profile: { alignItems: 'center', paddingVertical: 8 },
    name: { alignSelf: 'stretch', marginTop: 12, marginBottom: 2 },
});
