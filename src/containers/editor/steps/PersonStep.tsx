import { useState } from 'react';

import { SparksIcon, UserPlusIcon } from '../../../assets/icons';
import { ActionButton } from '../../../components/atoms/ActionButton';
import { Avatar } from '../../../components/atoms/Avatar';
import { Card, DividedCard } from '../../../components/atoms/Card';
import { IconBadge } from '../../../components/atoms/IconBadge';
import { Pill } from '../../../components/atoms/Pill';
import { SelectionMark } from '../../../components/atoms/SelectionMark';
import { ListRow } from '../../../components/molecules/ListRow';
import { Notice } from '../../../components/molecules/Notice';
import { RELATION_LABELS } from '../../../domain/labels';
import { INITIAL_SELF } from '../../../domain/people';
import { FREE_PERSON_LIMIT } from '../../../domain/tierLimits';
import { useCanAddPerson, usePeople, useReadOnlyPersonIds } from '../../../store/people';
import { StepLayout, type StepProps } from './StepLayout';

interface PersonStepProps extends StepProps {
    initialPersonId: string | undefined;
    scannedName: string | undefined;
    onSelect(personId: string): void;
    onAddPerson(): void;
    onUpgrade(reason: 'addPerson' | 'readOnly'): void;
}

export function PersonStep({
    initialPersonId = INITIAL_SELF.id,
    scannedName,
    onSelect,
    onAddPerson,
    onUpgrade,
    ...stepProps
}: PersonStepProps) {
    const people = usePeople();
    const readOnlyPersonIds = useReadOnlyPersonIds();
    const canAddPerson = useCanAddPerson();
    const [chosenId, setChosenId] = useState(initialPersonId);
    /** The people who existed when "Add a person" was pressed. */
    const [earlierIds, setEarlierIds] = useState<string[] | null>(null);
    const addedPerson = earlierIds && people.find(({ id }) => !earlierIds.includes(id));
    const selectedId = addedPerson?.id ?? chosenId;

    function choosePerson(personId: string) {
        setEarlierIds(null);
        setChosenId(personId);
    }

    function addPerson() {
        setChosenId(selectedId);
        setEarlierIds(people.map(({ id }) => id));
        if (canAddPerson) onAddPerson();
        else onUpgrade('addPerson');
    }

    return (
        <StepLayout
            {...stepProps}
            stepNumber={1}
            question="Whose document is it?"
            footer={<ActionButton label="Continue" onPress={() => onSelect(selectedId)} />}
        >
            {scannedName && <Notice icon={SparksIcon} message={`The name on the scan is ${scannedName}.`} />}
            <DividedCard>
                {people.map((person) =>
                    readOnlyPersonIds.has(person.id) ? (
                        <ListRow
                            key={person.id}
                            title={person.name}
                            subtitle="Read-only on the free plan"
                            leading={<Avatar person={person} />}
                            status={<Pill label="Pro" tone="accent" />}
                            onPress={() => onUpgrade('readOnly')}
                        />
                    ) : (
                        <ListRow
                            key={person.id}
                            role="radio"
                            aria-checked={person.id === selectedId}
                            title={person.name}
                            subtitle={person.isSelf ? 'Your own document' : RELATION_LABELS[person.relation]}
                            leading={<Avatar person={person} />}
                            trailing={<SelectionMark role="radio" isSelected={person.id === selectedId} />}
                            onPress={() => choosePerson(person.id)}
                        />
                    )
                )}
            </DividedCard>
            <Card>
                <ListRow
                    title="Add a person"
                    subtitle={
                        canAddPerson ? 'A partner, child or parent' : `The free plan covers ${FREE_PERSON_LIMIT} people`
                    }
                    leading={<IconBadge icon={UserPlusIcon} shape="ring" />}
                    status={!canAddPerson && <Pill label="Pro" tone="accent" />}
                    onPress={addPerson}
                />
            </Card>
        </StepLayout>
    );
}
