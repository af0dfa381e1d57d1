import { Database } from 'node-sqlite3-wasm';

import type { SqliteDriver } from '../../src/services/sqliteDriver';

/** Real SQLite in memory. The data outlives a connection, as a file does, and a wrong key is rejected. */
export function createNodeSqliteDriver() {
    let file: { database: Database; key: string } | null = null;

    const driver = {
        /** Called before each statement. A test throws from it to inject a failure. */
        onStatement: (_sql: string) => {},
        /** Reads rows without going through the app. */
        queryRows: (sql: string) => file.database.all(sql),
        hasDatabase: async () => file !== null,
        async openDatabase(key: Uint8Array) {
            file ??= { database: new Database(), key: key.join() };
            if (file.key !== key.join()) throw new Error('file is not a database');

            const { database } = file;
            let isOpen = true;

            // A killed process leaves no open transaction.
            if (database.inTransaction) database.exec('ROLLBACK');

            async function executeStatement(sql: string, parameters = []) {
                if (!isOpen) throw new Error('Access to closed resource');
                driver.onStatement(sql);

                const rows = database.all(sql, parameters);

                return {
                    ...database.get('SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId'),
                    getAllAsync: async () => rows,
                };
            }

            return {
                runAsync: executeStatement,
                prepareAsync: async (sql: string) => ({
                    executeAsync: (parameters) => executeStatement(sql, parameters),
                    finalizeAsync: async () => {},
                }),
                closeAsync: async () => void (isOpen = false),
            };
        },
        async deleteDatabase() {
            file?.database.close();
            file = null;
        },
    };

    return driver satisfies SqliteDriver;
}
