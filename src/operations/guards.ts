import type { EntityManager } from 'typeorm';

import { ExpectedError } from '../domain/errors';
import type { IdentityDocument } from '../domain/records';
import { FREE_PERSON_LIMIT, getReadOnlyPersonIds } from '../domain/tierLimits';
import { findDocument } from '../storage/repositories/documentRepository';
import { listPeople } from '../storage/repositories/personRepository';
import { readSetting } from '../storage/repositories/settingRepository';
import { entitlementSetting } from '../storage/settings/entitlementSetting';

export async function requireDocument(manager: EntityManager, documentId: string): Promise<IdentityDocument> {
    const document = await findDocument(manager, documentId);

    if (!document) throw new ExpectedError(`Document ${documentId} does not exist`, 'This document has been deleted.');

    return document;
}

/** Rejects if the person is deleted, or is read-only after a downgrade. */
export async function assertPersonEditable(manager: EntityManager, personId: string): Promise<void> {
    const people = await listPeople(manager);
    const { isPro } = await readSetting(manager, entitlementSetting);

    if (!people.some((person) => person.id === personId)) {
        throw new ExpectedError(`Person ${personId} does not exist`, 'This person has been deleted.');
    }

    if (getReadOnlyPersonIds(people, isPro).has(personId)) {
        throw new ExpectedError(
            `Person ${personId} is read-only on the free tier`,
            `The free plan covers ${FREE_PERSON_LIMIT} people, so this person is read-only. Upgrade to make changes.`
        );
    }
}
