export type SqliteValue = string | number | boolean | null | Uint8Array;

interface SqliteStatement {
    executeAsync(
        parameters: SqliteValue[]
    ): Promise<{ changes: number; lastInsertRowId: number; getAllAsync(): Promise<unknown[]> }>;
    finalizeAsync(): Promise<void>;
}

/** The part of expo-sqlite's `SQLiteDatabase` that TypeORM's `expo` driver calls. */
export interface SqliteConnection {
    runAsync(sql: string): Promise<unknown>;
    prepareAsync(sql: string): Promise<SqliteStatement>;
    closeAsync(): Promise<void>;
}

/** Manages the app's one database file. */
export interface SqliteDriver {
    hasDatabase(): Promise<boolean>;
    /** Creates the file if it is absent. Rejects, and changes nothing, if the 32-byte `key` does not decrypt it. */
    openDatabase(key: Uint8Array): Promise<SqliteConnection>;
    /** The connection must be closed first. Resolves if the file is absent. */
    deleteDatabase(): Promise<void>;
}
