import { deleteDocument } from '../../../src/operations/deleteDocument';
import { deletePerson } from '../../../src/operations/deletePerson';
import { setDocumentStatus } from '../../../src/operations/updateDocument';
import { getPageFilePath, PAGE_VARIANTS } from '../../../src/storage/pageStore';
import { writeShareLogEntry } from '../../../src/storage/repositories/shareLogRepository';
import { addDocument, addPerson } from '../../support/testRecords';
import type { Device } from '../syncDevices';
import type { Random } from './random';

type Edit = (device: Device, random: Random) => Promise<unknown>;

export function getPageBytes(pageId: string, variant: string): Uint8Array {
    return new Uint8Array(Buffer.from(`${variant} of ${pageId}`));
}

function selectLiveRows(device: Device, table: string, condition = 'TRUE') {
    return device.services.sqliteDriver.queryRows(
        `SELECT * FROM ${table} WHERE deletedAt IS NULL AND ${condition} ORDER BY id`
    );
}

async function storePages({ services, pageStore }: Device, pageCount: number) {
    const pages = Array.from({ length: pageCount }, () => {
        const id = services.cipher.createUuid();

        return { id, filePath: getPageFilePath(id), width: 4, height: 3, ocrText: null };
    });

    for (const { id, filePath } of pages) {
        for (const variant of PAGE_VARIANTS) await pageStore.writeJpeg(filePath, variant, getPageBytes(id, variant));
    }

    return pages;
}

/** Applies `edit` to a random live row, if there is one. */
function withRandomRow(table: string, condition: string, edit: (device: Device, random: Random, row) => unknown): Edit {
    return async (device, random) => {
        const row = random.pickItem(selectLiveRows(device, table, condition));

        if (row) await edit(device, random, row);
    };
}

const createText = (random: Random) => `Text ${random.getInteger(1e9)}`;
const HAS_NO_SUCCESSOR = 'id NOT IN (SELECT replacesId FROM documents WHERE replacesId IS NOT NULL)';

export const createPerson: Edit = (device, random) => addPerson(device, { name: createText(random) });

export const createDocument = withRandomRow('people', 'TRUE', async (device, random, person) =>
    addDocument(device, { personId: person.id, pages: await storePages(device, random.getInteger(3)) })
);

/** Changes the title, and may add, remove and reorder pages. */
const editDocument = withRandomRow('documents', 'TRUE', async (device, random, { id, personId, replacesId }) => {
    const storedPages = selectLiveRows(device, 'pages', `documentId = '${id}'`).slice(0, 6);
    const removedPages = storedPages.splice(0, random.getInteger(3) === 0 ? 1 : 0);
    const pages = [...storedPages, ...(await storePages(device, random.getInteger(2)))];

    await addDocument(device, {
        id,
        personId,
        replacesId,
        title: createText(random),
        pages: random.getInteger(2) ? pages : pages.reverse(),
        removedPageIds: removedPages.map((page) => page.id),
    });
});

export const USER_EDITS: Edit[] = [
    createPerson,
    createDocument,
    createDocument,
    editDocument,
    editDocument,
    editDocument,
    withRandomRow('people', 'TRUE', (device, random, { id }) => addPerson(device, { id, name: createText(random) })),
    withRandomRow('people', 'NOT isSelf', (device, _, { id }) => deletePerson(device, id)),
    withRandomRow('documents', 'TRUE', (device, _, { id }) => deleteDocument(device, id)),
    withRandomRow('documents', HAS_NO_SUCCESSOR, (device, _, { id, personId }) =>
        addDocument(device, { personId, replacesId: id })
    ),
    withRandomRow('documents', HAS_NO_SUCCESSOR, (device, random, { id }) =>
        setDocumentStatus(device, { documentId: id, status: random.pickItem(['active', 'renewing', 'archived']) })
    ),
    withRandomRow('documents', 'TRUE', ({ database, services }, _, { id, title }) => {
        const at = services.clock.getNow().toISOString();

        return database.transact((manager) =>
            writeShareLogEntry(manager, {
                id: services.cipher.createUuid(),
                createdAt: at,
                updatedAt: at,
                deletedAt: null,
                documentId: id,
                documentTitle: title,
                personName: 'Mia',
                at,
                format: 'pdf',
                pagesIncluded: [1],
                fieldsIncluded: ['Number'],
                masked: true,
                destination: null,
            })
        );
    }),
];
