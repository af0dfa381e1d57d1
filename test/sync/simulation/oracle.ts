import assert from 'node:assert/strict';

import { EPOCH_TIMESTAMP } from '../../../src/domain/records';
import { PAGE_VARIANTS } from '../../../src/storage/pageStore';
import type { FakeSyncStore } from '../../fakeSyncStore';
import { countPendingChanges, type Device, listObjectIds } from '../syncDevices';
import { getPageBytes } from './userEdits';

const TABLES = ['people', 'documents', 'pages', 'share_log'];

/** A database row with the name of its table. */
type Row = Record<string, any>;

/** One row as a user's edit left it. `documentUpdatedAt` is the version of a page's document at that time. */
export interface UserWrite {
    row: Row;
    documentUpdatedAt?: string;
}

export function readRows({ services }: Device): Row[] {
    return TABLES.flatMap((table) =>
        services.sqliteDriver.queryRows(`SELECT '${table}' AS tableName, * FROM ${table} ORDER BY id`)
    );
}

export function listUserWrites(rowsBefore: Row[], rowsAfter: Row[]): UserWrite[] {
    return rowsAfter
        .filter((row) => !rowsBefore.some(({ id, updatedAt }) => id === row.id && updatedAt === row.updatedAt))
        .map((row) => ({ row, documentUpdatedAt: rowsAfter.find(({ id }) => id === row.documentId)?.updatedAt }));
}

const isSameRow = (first: Row, second: Row) => JSON.stringify(first) === JSON.stringify(second);

/** True if `row` is `write` after one of the three repairs, and some user's edit made that repair necessary. */
function isRepairOf(row: Row, write: UserWrite, writes: UserWrite[]): boolean {
    const hasWrite = (predicate: (other: Row) => boolean) => writes.some((other) => predicate(other.row));

    if (Date.parse(row.updatedAt) !== Date.parse(write.row.updatedAt) + 1) return false;

    switch (row.tableName) {
        case 'people':
            return (
                write.row.deletedAt !== null &&
                hasWrite(({ id, name }) => id === row.id && name === row.name) &&
                hasWrite(({ personId }) => personId === row.id)
            );
        case 'documents':
            return (
                isSameRow(row, { ...write.row, status: 'archived', updatedAt: row.updatedAt }) &&
                hasWrite(({ replacesId }) => replacesId === row.id)
            );
        default:
            return (
                row.deletedAt !== null &&
                hasWrite(({ id, deletedAt }) => id === write.row.documentId && deletedAt >= write.documentUpdatedAt)
            );
    }
}

function assertNoWinningWriteLost(rows: Row[], writes: UserWrite[]) {
    for (const { row: written } of writes) {
        const row = rows.find(({ id }) => id === written.id);

        assert.ok(row?.updatedAt >= written.updatedAt, `The write of ${written.id} at ${written.updatedAt} is lost`);
    }

    for (const row of rows.filter(({ updatedAt }) => updatedAt !== EPOCH_TIMESTAMP)) {
        const isExplained = writes.some(
            (write) => write.row.id === row.id && (isSameRow(row, write.row) || isRepairOf(row, write, writes))
        );

        assert.ok(isExplained, `Row ${JSON.stringify(row)} is neither a user's write nor a repair of one`);
    }
}

function assertInvariants(liveRows: Row[]) {
    const findLiveRow = (id: string) => liveRows.find((row) => row.id === id);

    for (const { tableName, id, personId, documentId, replacesId } of liveRows) {
        if (tableName === 'pages') assert.ok(findLiveRow(documentId), `Page ${id} has no live document`);
        if (tableName === 'documents') assert.ok(findLiveRow(personId), `Document ${id} has no live person`);
        if (replacesId) assert.equal(findLiveRow(replacesId)?.status ?? 'archived', 'archived');
    }
}

export async function assertConverged(devices: Device[], cloud: FakeSyncStore, writes: UserWrite[]) {
    const rows = readRows(devices[0]);
    const liveRows = rows.filter(({ deletedAt }) => deletedAt === null);
    const livePages = liveRows.filter(({ tableName }) => tableName === 'pages');

    for (const device of devices) {
        assert.equal(JSON.stringify(readRows(device), null, 1), JSON.stringify(rows, null, 1));
        assert.equal(await countPendingChanges(device), 0);

        for (const { id, filePath } of livePages) {
            for (const variant of PAGE_VARIANTS) {
                assert.equal(
                    String(await device.pageStore.readJpeg(filePath, variant)),
                    String(getPageBytes(id, variant))
                );
            }
        }
    }

    assertNoWinningWriteLost(rows, writes);
    assertInvariants(liveRows);

    const editedRowCount = rows.filter(({ updatedAt }) => updatedAt !== EPOCH_TIMESTAMP).length;

    assert.equal(listObjectIds(cloud, 'record').length, editedRowCount, 'Expected one object for each record');
    assert.equal(listObjectIds(cloud, 'image').length, livePages.length, 'Expected one image for each live page');
}
