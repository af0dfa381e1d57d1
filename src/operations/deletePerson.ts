import { createTombstone, ERASED_PERSON } from '../domain/tombstones';
import { listDocuments } from '../storage/repositories/documentRepository';
import { findPerson, writePerson } from '../storage/repositories/personRepository';
import { commitChange } from './commitChange';
import type { OperationContext } from './context';
import { eraseDocument } from './deleteDocument';

/** Also deletes the person's documents. */
export function deletePerson(context: OperationContext, personId: string): Promise<void> {
    return commitChange(context, async (change) => {
        const person = await findPerson(change.manager, personId);

        if (!person) return;
        if (person.isSelf) throw new Error(`Person ${personId} has isSelf set and cannot be deleted`);

        for (const document of await listDocuments(change.manager, { personId })) await eraseDocument(change, document);

        await writePerson(change.manager, createTombstone(person, ERASED_PERSON, change.now));
    });
}
