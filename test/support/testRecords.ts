import { INITIAL_SELF } from '../../src/domain/people';
import { DEFAULT_REMINDER_OFFSETS, getInitialReminderOffsets } from '../../src/domain/reminderOffsets';
import { type DocumentInput, saveDocument } from '../../src/operations/saveDocument';
import { type PersonInput, savePerson } from '../../src/operations/savePerson';
import { storePageImage } from '../../src/operations/storePageImage';
import { writeSetting } from '../../src/storage/repositories/settingRepository';
import { entitlementSetting } from '../../src/storage/settings/entitlementSetting';
import { getTemplate } from '../../src/templates/lookup';
import { type FakeImage, writeFakeImage } from './fakeImages';

export function addPerson(context, overrides: Partial<PersonInput> = {}) {
    return savePerson(context, {
        id: context.services.cipher.createUuid(),
        name: 'Mia',
        relation: 'child',
        color: '#B02E6B',
        ...overrides,
    });
}

/** Saves a British passport of "Me" by default. `values` is merged into the default values. */
export function addDocument(
    context,
    { templateId = 'gb-passport', values = {}, ...overrides }: Partial<DocumentInput> = {}
) {
    const template = getTemplate(templateId);

    return saveDocument(context, {
        id: context.services.cipher.createUuid(),
        personId: INITIAL_SELF.id,
        templateId,
        country: template.country,
        title: template.name,
        values: { docNumber: '533401372', holderName: 'Mia Rivera', expiryDate: '2031-03-09', ...values },
        customFields: [],
        reminderOffsets: getInitialReminderOffsets(template.docType, DEFAULT_REMINDER_OFFSETS),
        replacesId: null,
        pages: [],
        removedPageIds: [],
        ...overrides,
    });
}

/** Stores an encrypted page, to pass to `addDocument` in `pages`. */
export async function storeTestPage(context, overrides: Partial<FakeImage> = {}) {
    const image = await writeFakeImage(context.services.fileStore, overrides);
    const page = await storePageImage(context, image);

    await context.services.fileStore.deleteTemporaryFile(image.uri);

    return page;
}

/** Sets the subscription in the store and the stored entitlement. */
export async function setPro(context, isPro = true) {
    context.services.billing.isSubscribed = isPro;

    const entitlement = await context.services.billing.getEntitlement();

    await context.database.transact((manager) => writeSetting(manager, entitlementSetting, entitlement));
}
