import { sqlCipherDriver } from '../../src/adapters/sqlCipherDriver';
import { disk, resetDisk } from './fakeFileSystem';

const KEY = new Uint8Array(32).fill(0xab);
const KEY_STATEMENT = `PRAGMA key = "x'${'ab'.repeat(32)}'"`;

let statements: string[];
let isSqlCipher: boolean;

const mockDatabase = {
    closeAsync: jest.fn(),
    execAsync: async (sql: string) => statements.push(sql),
    async getFirstAsync(sql: string) {
        statements.push(sql);

        if (sql === 'PRAGMA cipher_version') return isSqlCipher ? { cipher_version: '4.7.0 community' } : null;
        if (statements[0] !== KEY_STATEMENT) throw new Error('file is not a database');

        return { 'count(*)': 0 };
    },
};

jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: async () => mockDatabase }));

beforeEach(() => {
    resetDisk();
    jest.clearAllMocks();
    statements = [];
    isSqlCipher = true;
});

it('sets the raw key before any other statement and only reads afterwards', async () => {
    expect(await sqlCipherDriver.openDatabase(KEY)).toBe(mockDatabase);
    expect(statements).toEqual([KEY_STATEMENT, 'PRAGMA cipher_version', 'SELECT count(*) FROM sqlite_master']);
});

it('rejects a wrong key, closes the connection and keeps the file', async () => {
    disk.files.set('/sandbox/Documents/SQLite/validay.db', Uint8Array.of(1));

    await expect(sqlCipherDriver.openDatabase(new Uint8Array(32))).rejects.toThrow('file is not a database');
    expect(mockDatabase.closeAsync).toHaveBeenCalledTimes(1);
    expect(await sqlCipherDriver.hasDatabase()).toBe(true);
});

it('rejects a build whose SQLite ignores the key', async () => {
    isSqlCipher = false;

    await expect(sqlCipherDriver.openDatabase(KEY)).rejects.toThrow('built without useSQLCipher');
});

it('rejects a key that SQLCipher would treat as a passphrase', async () => {
    await expect(sqlCipherDriver.openDatabase(new Uint8Array(16))).rejects.toThrow('32 bytes, received 16');
});

it('deletes the database with its journal', async () => {
    disk.files.set('/sandbox/Documents/SQLite/validay.db', Uint8Array.of(1));
    disk.files.set('/sandbox/Documents/SQLite/validay.db-journal', Uint8Array.of(1));

    await sqlCipherDriver.deleteDatabase();

    expect(disk.files.size).toBe(0);
    expect(await sqlCipherDriver.hasDatabase()).toBe(false);
});

it('resolves when deleting an absent database', async () => {
    await expect(sqlCipherDriver.deleteDatabase()).resolves.toBeUndefined();
});
