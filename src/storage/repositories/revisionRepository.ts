import type { EntityManager } from 'typeorm';

/**
 * Returns a string that changes with every write to a person, document or page. It is the sum of all `updatedAt` values
 * in milliseconds: rows are never removed and `updatedAt` only increases, even when the clock is set back.
 */
export async function readContentRevision(manager: EntityManager): Promise<string> {
    const [{ revision }]: [{ revision: string }] = await manager.query(
        `SELECT CAST(sum(CAST(round((julianday(updatedAt) - julianday('1970-01-01')) * 86400000) AS INTEGER)) AS TEXT)
         AS revision FROM (
             SELECT updatedAt FROM people
             UNION ALL SELECT updatedAt FROM documents
             UNION ALL SELECT updatedAt FROM pages
         )`
    );

    return revision;
}
