import { useEffect, useEffectEvent, useState } from 'react';

import { PERSON_COLORS } from '../../domain/people';
import type { Person } from '../../domain/records';
import type { PersonInput } from '../../operations/savePerson';
import { useServices } from '../../services/useServices';
import { useCanAddPerson, usePeople, usePerson } from '../../store/people';
import { PersonForm } from './PersonForm';

interface PersonFormContainerProps {
    personId: string | undefined;
    onClose(): void;
    onLimitReached(): void;
}

/** Takes the first colour that nobody has, and suggests "Partner" until there is one. */
function createPersonInput(id: string, people: Person[]): PersonInput {
    const unusedColor = PERSON_COLORS.find(({ value }) => people.every(({ color }) => color !== value));
    const hasPartner = people.some(({ relation }) => relation === 'partner');

    return { id, name: '', relation: hasPartner ? 'child' : 'partner', color: (unusedColor ?? PERSON_COLORS[0]).value };
}

export function PersonFormContainer({ personId, onClose, onLimitReached }: PersonFormContainerProps) {
    const { cipher } = useServices();
    const people = usePeople();
    const person = usePerson(personId);
    const canAddPerson = useCanAddPerson();
    const [initialInput] = useState(() => person ?? createPersonInput(cipher.createUuid(), people));
    // Evaluated once: saving the last free person reaches the limit while this screen is still open.
    const [isBlocked] = useState(!person && !canAddPerson);
    const reportLimit = useEffectEvent(onLimitReached);

    useEffect(() => {
        if (isBlocked) reportLimit();
    }, [isBlocked]);

    if (isBlocked) return null;

    return <PersonForm initialInput={initialInput} isNew={!personId} onClose={onClose} />;
}
