import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqliteDriver } from '../../src/services/sqliteDriver';

const DATABASE_NAME = 'validay.db';

/** expo-sqlite's browser build has no SQLCipher and no existence check, and works in one tab at a time. */
export const browserSqliteDriver: SqliteDriver = {
    hasDatabase: async () => localStorage.getItem(DATABASE_NAME) !== null,
    openDatabase() {
        localStorage.setItem(DATABASE_NAME, 'created');

        return openDatabaseAsync(DATABASE_NAME);
    },
    async deleteDatabase() {
        await deleteDatabaseAsync(DATABASE_NAME);
        localStorage.removeItem(DATABASE_NAME);
    },
};
