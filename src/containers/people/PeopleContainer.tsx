import { useMemo } from 'react';

import { PlusIcon, UserPlusIcon } from '../../assets/icons';
import { ActionButton } from '../../components/atoms/ActionButton';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import { listExpiringDocuments } from '../../domain/radar';
import { useDocuments } from '../../store/documents';
import { useEntitlement } from '../../store/entitlement';
import { useCanAddPerson, usePeople, useReadOnlyPersonIds } from '../../store/people';
import { useToday } from '../../store/todayStore';
import type { UpgradeReason } from '../../types/routes/people';
import { FreePlanNotice } from './FreePlanNotice';
import { PersonCard } from './PersonCard';

interface PeopleContainerProps {
    onOpenPerson(personId: string): void;
    onOpenDocument(documentId: string): void;
    onAddPerson(): void;
    onUpgrade(reason: UpgradeReason): void;
}

export function PeopleContainer({ onOpenPerson, onOpenDocument, onAddPerson, onUpgrade }: PeopleContainerProps) {
    const people = usePeople();
    const documents = useDocuments();
    const today = useToday();
    const { isPro } = useEntitlement();
    const canAddPerson = useCanAddPerson();
    const readOnlyIds = useReadOnlyPersonIds();
    const expiringDocuments = useMemo(
        () => listExpiringDocuments(documents, people, today),
        [documents, people, today]
    );
    const addPerson = canAddPerson ? onAddPerson : () => onUpgrade('addPerson');

    return (
        <ScreenLayout header={{ title: 'People', action: { icon: PlusIcon, label: 'Add person', onPress: addPerson } }}>
            {people.map((person) => (
                <PersonCard
                    key={person.id}
                    person={person}
                    documentCount={
                        documents.filter(({ personId, status }) => personId === person.id && status !== 'archived')
                            .length
                    }
                    nextExpiry={expiringDocuments.find((entry) => entry.person.id === person.id)}
                    isReadOnly={readOnlyIds.has(person.id)}
                    onOpen={() => onOpenPerson(person.id)}
                    onOpenDocument={onOpenDocument}
                />
            ))}
            {canAddPerson && (
                <ActionButton
                    label="Add a family member"
                    variant="outlined"
                    icon={UserPlusIcon}
                    onPress={onAddPerson}
                />
            )}
            {!isPro && <FreePlanNotice personCount={people.length} onUpgrade={onUpgrade} />}
        </ScreenLayout>
    );
}
