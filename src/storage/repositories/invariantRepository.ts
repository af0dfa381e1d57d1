import type { EntityManager } from 'typeorm';

// Operations keep these invariants on one device. Merging records from another device can violate them.

async function selectIds(manager: EntityManager, sql: string): Promise<string[]> {
    const rows: { id: string }[] = await manager.query(sql);

    return rows.map((row) => row.id);
}

/** Returns the ids of the deleted or absent people that a live document refers to. */
export function listMissingOwnerIds(manager: EntityManager): Promise<string[]> {
    return selectIds(
        manager,
        `SELECT DISTINCT personId AS id FROM documents
         WHERE deletedAt IS NULL AND personId NOT IN (SELECT id FROM people WHERE deletedAt IS NULL)`
    );
}

export function listUnarchivedPredecessorIds(manager: EntityManager): Promise<string[]> {
    return selectIds(
        manager,
        `SELECT id FROM documents WHERE deletedAt IS NULL AND status != 'archived'
         AND id IN (SELECT replacesId FROM documents WHERE deletedAt IS NULL)`
    );
}

/** Returns the ids of the deleted documents that have a live page. */
export function listDeletedParentIds(manager: EntityManager): Promise<string[]> {
    return selectIds(
        manager,
        `SELECT id FROM documents WHERE deletedAt IS NOT NULL
         AND EXISTS (SELECT 1 FROM pages WHERE documentId = documents.id AND pages.deletedAt IS NULL)`
    );
}
