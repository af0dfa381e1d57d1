import { type EntityManager, IsNull } from 'typeorm';

import { INITIAL_SELF } from '../../domain/people';
import type { Person } from '../../domain/records';
import { personEntity } from '../entities/personEntity';

/** "Me" first, then in creation order. */
export function listPeople(manager: EntityManager): Promise<Person[]> {
    return manager.find(personEntity, {
        where: { deletedAt: IsNull() },
        order: { isSelf: 'DESC', createdAt: 'ASC', id: 'ASC' },
    });
}

export function findPerson(manager: EntityManager, id: string): Promise<Person | null> {
    return manager.findOneBy(personEntity, { id, deletedAt: IsNull() });
}

export async function writePerson(manager: EntityManager, person: Person): Promise<void> {
    await manager.upsert(personEntity, person, ['id']);
}

export async function insertSelfIfAbsent(manager: EntityManager): Promise<void> {
    if (!(await findPerson(manager, INITIAL_SELF.id))) await writePerson(manager, INITIAL_SELF);
}
