import { Mutex } from 'async-mutex';
import { DataSource, type EntityManager } from 'typeorm';

import type { SqliteConnection } from '../services/sqliteDriver';
import { ENTITIES, MIGRATIONS } from './schema';

type DatabaseTask<Result> = (manager: EntityManager) => Promise<Result>;

/**
 * There is one connection, so a query issued during a transaction would join it. Each method therefore holds a mutex.
 * Pass the `manager` down: calling `read` or `transact` inside a task deadlocks.
 */
export interface Database {
    read<Result>(task: DatabaseTask<Result>): Promise<Result>;
    transact<Result>(task: DatabaseTask<Result>): Promise<Result>;
    close(): Promise<void>;
}

/** Runs pending migrations. Closes `connection` if one fails. */
export async function createDatabase(connection: SqliteConnection): Promise<Database> {
    const mutex = new Mutex();
    const dataSource = await new DataSource({
        type: 'expo',
        database: 'validay',
        driver: { openDatabaseAsync: async () => connection },
        entities: ENTITIES,
        migrations: MIGRATIONS,
        migrationsRun: true,
    }).initialize();

    // Overwrites deleted values instead of leaving them in free database pages.
    await dataSource.query('PRAGMA secure_delete = ON');

    return {
        read: (task) => mutex.runExclusive(() => task(dataSource.manager)),
        transact: (task) => mutex.runExclusive(() => dataSource.transaction(task)),
        close: () => mutex.runExclusive(() => dataSource.destroy()),
    };
}
