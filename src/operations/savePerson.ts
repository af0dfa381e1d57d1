import { ExpectedError } from '../domain/errors';
import { normalizePersonName, validatePersonName } from '../domain/people';
import { getNextUpdatedAt, type Person } from '../domain/records';
import { canAddPerson, FREE_PERSON_LIMIT } from '../domain/tierLimits';
import { listPeople, writePerson } from '../storage/repositories/personRepository';
import { readSetting } from '../storage/repositories/settingRepository';
import { findVersion } from '../storage/repositories/versionRepository';
import { entitlementSetting } from '../storage/settings/entitlementSetting';
import { commitChange } from './commitChange';
import type { OperationContext } from './context';
import { assertPersonEditable } from './guards';

/** The form chooses the `id` of a new person, so a repeated save updates instead of duplicating. */
export type PersonInput = Pick<Person, 'id' | 'name' | 'relation' | 'color'>;

export function savePerson(context: OperationContext, input: PersonInput): Promise<Person> {
    return commitChange(context, async ({ manager, now }) => {
        const nameError = validatePersonName(input.name);

        if (nameError) throw new ExpectedError(`Person ${input.id} has an invalid name`, nameError);

        const people = await listPeople(manager);
        const storedPerson = people.find((person) => person.id === input.id);
        const { isPro } = await readSetting(manager, entitlementSetting);

        if (storedPerson) {
            await assertPersonEditable(manager, input.id);
        } else if (!canAddPerson(people.length, isPro)) {
            throw new ExpectedError(
                `Person count ${people.length} has reached the free-tier limit`,
                `The free plan covers ${FREE_PERSON_LIMIT} people. Upgrade to add more.`
            );
        }

        const previousVersion = await findVersion(manager, 'person', input.id);
        const isSelf = storedPerson?.isSelf ?? false;
        const person: Person = {
            id: input.id,
            name: normalizePersonName(input.name),
            relation: isSelf ? 'self' : input.relation,
            color: input.color,
            isSelf,
            // The creation order decides who becomes read-only, so it must survive a clock that was set back.
            createdAt: storedPerson?.createdAt ?? getNextUpdatedAt(now, people.at(-1)?.createdAt),
            updatedAt: getNextUpdatedAt(now, previousVersion?.updatedAt),
            deletedAt: null,
        };

        await writePerson(manager, person);

        return person;
    });
}
