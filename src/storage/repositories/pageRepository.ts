import { type EntityManager, IsNull } from 'typeorm';

import type { Page } from '../../domain/records';
import { pageEntity } from '../entities/pageEntity';

export function listPages(manager: EntityManager, documentId: string): Promise<Page[]> {
    return manager.find(pageEntity, { where: { documentId, deletedAt: IsNull() }, order: { order: 'ASC', id: 'ASC' } });
}

export async function listReferencedFilePaths(manager: EntityManager): Promise<string[]> {
    const rows: Pick<Page, 'filePath'>[] = await manager.query('SELECT filePath FROM pages WHERE deletedAt IS NULL');

    return rows.map((row) => row.filePath);
}

export async function writePage(manager: EntityManager, page: Page): Promise<void> {
    await manager.upsert(pageEntity, page, ['id']);
}
