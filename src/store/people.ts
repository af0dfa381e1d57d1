import { useSuspenseQuery } from '@tanstack/react-query';

import type { Person } from '../domain/records';
import { canAddPerson, getReadOnlyPersonIds } from '../domain/tierLimits';
import type { OperationContext } from '../operations/context';
import { deletePerson } from '../operations/deletePerson';
import { savePerson } from '../operations/savePerson';
import { listPeople } from '../storage/repositories/personRepository';
import { useEntitlement } from './entitlement';
import { useOperationContext } from './session';
import { createStoredQuery } from './storedQuery';
import { useOperation } from './useOperation';

export function createPeopleQuery(context: OperationContext) {
    return createStoredQuery(context, ['people'], listPeople);
}

/** "Me" first, then in creation order. */
export function usePeople(): Person[] {
    return useSuspenseQuery(createPeopleQuery(useOperationContext())).data;
}

export function usePerson(personId: string | undefined): Person | undefined {
    return usePeople().find((person) => person.id === personId);
}

export function useReadOnlyPersonIds(): Set<string> {
    return getReadOnlyPersonIds(usePeople(), useEntitlement().isPro);
}

export function useCanAddPerson(): boolean {
    return canAddPerson(usePeople().length, useEntitlement().isPro);
}

export function useSavePerson() {
    return useOperation(savePerson, 'Couldn’t save this person');
}

export function useDeletePerson() {
    return useOperation(deletePerson, 'Couldn’t delete this person');
}
