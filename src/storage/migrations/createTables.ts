import type { MigrationInterface, QueryRunner } from 'typeorm';

const VERSION_COLUMNS = 'id TEXT PRIMARY KEY, createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL, deletedAt TEXT';

// There are no foreign keys: sync can deliver a document before its person.
const STATEMENTS = [
    `CREATE TABLE people (
        ${VERSION_COLUMNS},
        name TEXT NOT NULL, relation TEXT NOT NULL, color TEXT NOT NULL, isSelf BOOLEAN NOT NULL
    )`,
    `CREATE TABLE documents (
        ${VERSION_COLUMNS},
        personId TEXT NOT NULL, templateId TEXT NOT NULL, country TEXT, title TEXT NOT NULL,
        "values" TEXT NOT NULL, customFields TEXT NOT NULL, docNumber TEXT NOT NULL, issueDate TEXT, expiryDate TEXT,
        status TEXT NOT NULL, renewalStartedAt TEXT, replacesId TEXT, reminderOffsets TEXT NOT NULL
    )`,
    `CREATE TABLE pages (
        ${VERSION_COLUMNS},
        documentId TEXT NOT NULL, "order" INTEGER NOT NULL, filePath TEXT NOT NULL,
        width INTEGER NOT NULL, height INTEGER NOT NULL, ocrText TEXT
    )`,
    'CREATE INDEX pages_by_document ON pages (documentId)',
    `CREATE TABLE share_log (
        ${VERSION_COLUMNS},
        documentId TEXT, documentTitle TEXT NOT NULL, personName TEXT NOT NULL, at TEXT NOT NULL, format TEXT NOT NULL,
        pagesIncluded TEXT NOT NULL, fieldsIncluded TEXT NOT NULL, masked BOOLEAN NOT NULL, destination TEXT
    )`,
    `CREATE TABLE reminders (
        id TEXT PRIMARY KEY, documentId TEXT, fireAt TEXT NOT NULL, offsetDays INTEGER NOT NULL,
        text TEXT NOT NULL, systemNotificationId TEXT NOT NULL
    )`,
    'CREATE TABLE settings (key TEXT PRIMARY KEY, json TEXT NOT NULL)',
    `CREATE TABLE synced_versions (
        kind TEXT NOT NULL, id TEXT NOT NULL, updatedAt TEXT NOT NULL, deviceId TEXT NOT NULL,
        isTombstone BOOLEAN NOT NULL, objectId TEXT NOT NULL, imageObjectId TEXT, PRIMARY KEY (kind, id)
    )`,
];

export class CreateTables implements MigrationInterface {
    // TypeORM orders migrations by the timestamp that ends `name`.
    readonly name = 'CreateTables1799539200000';

    async up(queryRunner: QueryRunner): Promise<void> {
        for (const statement of STATEMENTS) await queryRunner.query(statement);
    }

    async down(): Promise<void> {
        throw new Error(`Migration ${this.name} is irreversible`);
    }
}
