import { StorageClosedError } from '../../src/domain/errors';
import { EraseError, writeEraseMarker } from '../../src/storage/eraseStorage';
import { MissingKeyError, openStorage } from '../../src/storage/openStorage';
import { listDocuments } from '../../src/storage/repositories/documentRepository';
import { JPEG_SIGNATURE } from '../support/fakeImages';
import { readDeviceState } from '../support/readDeviceState';
import { addDocument, addPerson, setPro, storeTestPage } from '../support/testRecords';
import { createTestContext } from '../support/testServices';

const NUMBER_LINE = { text: '533401372', frame: { left: 0, top: 0, width: 90, height: 10 } };

/** A Pro user with a second person, a document with a page, reminders and every secret. */
async function createUsedContext() {
    const context = await createTestContext();
    const { keyStore } = context.services;

    await setPro(context);
    await addPerson(context);
    await addDocument(context, { pages: [await storeTestPage(context, { lines: [NUMBER_LINE] })] });
    await keyStore.setSecret('recoveryKeys', 'recovery keys');
    await keyStore.setSecret('syncCredentials', 'sync credentials');

    return context;
}

async function createServicesWithPendingErase() {
    const { services, database } = await createUsedContext();

    await services.fileStore.writeTemporaryFile('passport.pdf', new Uint8Array(1));
    await writeEraseMarker(services.fileStore, await services.billing.getEntitlement());
    await database.close();

    return services;
}

async function readFreshProState() {
    const context = await createTestContext();

    await setPro(context);

    return readDeviceState(context.services);
}

/** Returns `services` whose storage calls and SQL statements all fail from call number `stepIndex` on. */
function interruptAtStep(services, stepIndex: number) {
    let stepCount = 0;

    function countStep() {
        if (stepCount++ >= stepIndex) throw new Error(`Interrupted at step ${stepIndex}`);
    }

    function wrapService(name: string) {
        const service = new Proxy(services[name], {
            get: (target, method) => {
                return async (...parameters) => {
                    countStep();

                    return target[method](...parameters);
                };
            },
        });

        return [name, service];
    }

    services.sqliteDriver.onStatement = countStep;

    return {
        ...services,
        ...Object.fromEntries(['fileStore', 'keyStore', 'reminders', 'sqliteDriver'].map(wrapService)),
    };
}

describe('files at rest', () => {
    it('holds no readable JPEG and no document number after a save', async () => {
        const { files, temporaryFiles } = (await createUsedContext()).services.fileStore;
        const contents = [...files.values(), ...temporaryFiles.values()].map((bytes) => Buffer.from(bytes));

        expect(contents.map((bytes) => bytes.includes(JPEG_SIGNATURE))).toEqual([false, false]);
        expect(contents.map((bytes) => bytes.includes('533401372'))).toEqual([false, false]);
    });
});

describe('keys', () => {
    it('creates no key and changes nothing when the database exists without its key', async () => {
        const { services } = await createUsedContext();

        await services.keyStore.deleteSecret('storageKey');

        const stateBefore = await readDeviceState(services);

        await expect(openStorage(services)).rejects.toThrow(MissingKeyError);
        expect(await readDeviceState(services)).toEqual(stateBefore);
    });

    it('opens the same documents after a failed key read', async () => {
        const { services } = await createUsedContext();

        jest.spyOn(services.keyStore, 'getSecret').mockRejectedValueOnce(new Error('Keychain is unavailable'));

        await expect(openStorage(services)).rejects.toThrow('Keychain is unavailable');
        expect(await (await openStorage(services)).database.read(listDocuments)).toHaveLength(1);
    });

    it('discards the secrets that a previous install left in the keychain', async () => {
        const { services } = await createUsedContext();
        const previousKey = await services.keyStore.getSecret('storageKey');

        await services.sqliteDriver.deleteDatabase();
        await openStorage(services);

        expect(await readDeviceState(services)).toMatchObject({ secretNames: ['storageKey'], filePaths: [] });
        expect(await services.keyStore.getSecret('storageKey')).not.toBe(previousKey);
    });
});

describe('erase', () => {
    it('equals a fresh install with the entitlement after an interruption at any step', async () => {
        const expectedState = await readFreshProState();
        let isComplete = false;

        // TypeORM logs each interrupted migration.
        jest.spyOn(console, 'log').mockImplementation(() => {});

        for (let stepIndex = 0; !isComplete; stepIndex++) {
            const services = await createServicesWithPendingErase();

            isComplete = await openStorage(interruptAtStep(services, stepIndex)).then(
                () => true,
                () => false
            );

            services.sqliteDriver.onStatement = () => {};

            await openStorage(services);

            expect(await readDeviceState(services)).toEqual(expectedState);
        }
    });

    it('deletes the keys before a step that fails', async () => {
        const services = await createServicesWithPendingErase();

        jest.spyOn(services.sqliteDriver, 'deleteDatabase').mockRejectedValue(new Error('File is busy'));

        await expect(openStorage(services)).rejects.toThrow(EraseError);
        expect((await readDeviceState(services)).secretNames).toEqual([]);
    });

    it('completes when the marker is truncated', async () => {
        const services = await createServicesWithPendingErase();

        await services.fileStore.writeFile('erase.json', new Uint8Array(0));

        expect(await (await openStorage(services)).database.read(listDocuments)).toEqual([]);
    });

    it('keeps a document that is saved after the erase', async () => {
        const services = await createServicesWithPendingErase();

        await addDocument(await createTestContext(services));

        expect(await (await openStorage(services)).database.read(listDocuments)).toHaveLength(1);
    });
});

describe('closed storage', () => {
    it('rejects a late save', async () => {
        const context = await createTestContext();

        await context.database.close();

        await expect(addDocument(context)).rejects.toThrow(StorageClosedError);
    });

    it('writes no file for a late page', async () => {
        const context = await createTestContext();

        await context.database.close();

        await expect(storeTestPage(context)).rejects.toThrow(StorageClosedError);
        expect(context.services.fileStore.files.size).toBe(0);
    });
});
