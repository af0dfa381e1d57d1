import { Mutex } from 'async-mutex';

import { StorageClosedError } from '../domain/errors';
import type { Database } from './database';
import type { PageStore } from './pageStore';

/**
 * Makes `database.close` wait for the writes in progress and reject every later query and page write with
 * `StorageClosedError`, so that a task that outlives its session leaves nothing behind after an erase.
 */
export function guardStorage(database: Database, pageStore: PageStore): { database: Database; pageStore: PageStore } {
    const pageWriteMutex = new Mutex();
    let closing: Promise<void> | null = null;

    function runWhileOpen<Result>(task: () => Promise<Result>): Promise<Result> {
        return closing ? Promise.reject(new StorageClosedError('Storage is closed')) : task();
    }

    return {
        database: {
            read: (task) => runWhileOpen(() => database.read(task)),
            transact: (task) => runWhileOpen(() => database.transact(task)),
            close: () => (closing ??= pageWriteMutex.runExclusive(database.close)),
        },
        pageStore: {
            ...pageStore,
            writeJpeg: (...parameters) =>
                runWhileOpen(() => pageWriteMutex.runExclusive(() => pageStore.writeJpeg(...parameters))),
        },
    };
}
