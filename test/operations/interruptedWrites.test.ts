import { deletePerson } from '../../src/operations/deletePerson';
import { reconcileReminders } from '../../src/operations/reconcileReminders';
import { addDocument, addPerson, storeTestPage } from '../support/testRecords';
import { createTestContext, createTestServices } from '../support/testServices';

/** From call number `stepIndex` on, every statement and every file or reminder write fails, as in a killed process. */
function interruptAtStep(services, stepIndex: number) {
    let stepCount = 0;

    function countStep() {
        if (stepCount++ >= stepIndex) throw new Error(`Interrupted at step ${stepIndex}`);
    }

    const spies = [
        [services.fileStore, 'deleteFile'],
        [services.reminders, 'schedule'],
        [services.reminders, 'cancel'],
    ].map(([service, method]) => {
        const original = service[method];

        return jest.spyOn(service, method).mockImplementation(async (...parameters) => {
            countStep();

            return original(...parameters);
        });
    });

    services.sqliteDriver.onStatement = countStep;

    return function stopInterrupting() {
        services.sqliteDriver.onStatement = () => {};

        spies.forEach((spy) => spy.mockRestore());
    };
}

/** Relaunches, and describes what the user has. */
async function readStateAfterLaunch(services) {
    const { queryRows } = services.sqliteDriver;

    await reconcileReminders(await createTestContext(services), { shouldRescheduleAll: true });

    return {
        people: queryRows('SELECT name FROM people WHERE deletedAt IS NULL ORDER BY name').map(({ name }) => name),
        documents: queryRows('SELECT status FROM documents WHERE deletedAt IS NULL ORDER BY status').map(
            ({ status }) => status
        ),
        pagesWithFile: queryRows('SELECT filePath FROM pages WHERE deletedAt IS NULL').map(({ filePath }) =>
            services.fileStore.files.has(filePath)
        ),
        reminderCount: services.reminders.listPending().length,
    };
}

const STATE_BEFORE = { people: ['Me', 'Mia'], documents: ['active'], pagesWithFile: [true], reminderCount: 2 };

it.each([
    {
        name: 'save',
        write: (context, { page }) => addDocument(context, { pages: [page], reminderOffsets: [7] }),
        stateAfter: {
            people: ['Me', 'Mia'],
            documents: ['active', 'active'],
            pagesWithFile: [true, true],
            reminderCount: 3,
        },
    },
    {
        name: 'renewal',
        write: (context, { page, document }) =>
            addDocument(context, {
                personId: document.personId,
                replacesId: document.id,
                pages: [page],
                reminderOffsets: [7],
            }),
        stateAfter: {
            people: ['Me', 'Mia'],
            documents: ['active', 'archived'],
            pagesWithFile: [true, true],
            reminderCount: 1,
        },
    },
    {
        name: 'person deletion',
        write: (context, { document }) => deletePerson(context, document.personId),
        stateAfter: { people: ['Me'], documents: [], pagesWithFile: [], reminderCount: 0 },
    },
])('leaves a $name that is interrupted at any step either undone or complete', async ({ write, stateAfter }) => {
    let isComplete = false;

    for (let stepIndex = 0; !isComplete; stepIndex++) {
        const services = createTestServices();
        const context = await createTestContext(services);
        const { id: personId } = await addPerson(context);
        const document = await addDocument(context, {
            personId,
            pages: [await storeTestPage(context)],
            reminderOffsets: [30, 7],
        });
        const page = await storeTestPage(context);
        const stopInterrupting = interruptAtStep(services, stepIndex);

        isComplete = await write(context, { document, page }).then(
            () => true,
            () => false
        );
        stopInterrupting();

        expect(isComplete ? [stateAfter] : [STATE_BEFORE, stateAfter]).toContainEqual(
            await readStateAfterLaunch(services)
        );
    }
});
