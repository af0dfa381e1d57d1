import type { Person } from './records';

export const FREE_PERSON_LIMIT = 3;

export function canAddPerson(personCount: number, isPro: boolean): boolean {
    return isPro || personCount < FREE_PERSON_LIMIT;
}

/** `people` must be in creation order with "Me" first, so the most recently created people become read-only. */
export function getReadOnlyPersonIds(people: Person[], isPro: boolean): Set<string> {
    return new Set(isPro ? [] : people.slice(FREE_PERSON_LIMIT).map((person) => person.id));
}
