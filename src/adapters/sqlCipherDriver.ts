import { bytesToHex } from '@noble/hashes/utils.js';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqliteDriver } from '../services/sqliteDriver';

const DATABASE_NAME = 'validay.db';
const KEY_BYTE_COUNT = 32;

/** expo-sqlite's default directory. */
function getDatabaseDirectory(): Directory {
    return new Directory(Paths.document, 'SQLite');
}

async function unlockDatabase(database: SQLiteDatabase, key: Uint8Array): Promise<void> {
    // The x'...' form is a raw key, which skips key derivation. It must be the connection's first statement.
    await database.execAsync(`PRAGMA key = "x'${bytesToHex(key)}'"`);

    // Plain SQLite ignores both pragmas and would write an unencrypted file.
    if (!(await database.getFirstAsync('PRAGMA cipher_version'))) {
        throw new Error('PRAGMA cipher_version returned no row: expo-sqlite was built without useSQLCipher');
    }

    // SQLCipher verifies the key on the first read.
    await database.getFirstAsync('SELECT count(*) FROM sqlite_master');
}

export const sqlCipherDriver: SqliteDriver = {
    hasDatabase: async () => new File(getDatabaseDirectory(), DATABASE_NAME).exists,

    async openDatabase(key) {
        // SQLCipher would treat any other length as a passphrase.
        if (key.length !== KEY_BYTE_COUNT) {
            throw new RangeError(`key must have ${KEY_BYTE_COUNT} bytes, received ${key.length}`);
        }

        // A cached connection could already hold another key.
        const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });

        try {
            await unlockDatabase(database, key);
        } catch (error) {
            await database.closeAsync();
            throw error;
        }

        return database;
    },

    // expo-sqlite's `deleteDatabaseAsync` leaves the journal files behind.
    async deleteDatabase() {
        const directory = getDatabaseDirectory();

        if (directory.exists) directory.delete();
    },
};
