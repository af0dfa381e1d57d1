import { type EntityManager, IsNull } from 'typeorm';

import type { IdentityDocument } from '../../domain/records';
import { documentEntity } from '../entities/documentEntity';
import { selectAsJson } from './selectAsJson';

const COLUMN_NAMES = Object.keys(documentEntity.options.columns) as (keyof IdentityDocument)[];

export function listDocuments(
    manager: EntityManager,
    filter: { personId?: string; replacesId?: string } = {}
): Promise<IdentityDocument[]> {
    return selectAsJson(manager, documentEntity, COLUMN_NAMES, { ...filter, deletedAt: IsNull() });
}

export function findDocument(manager: EntityManager, id: string): Promise<IdentityDocument | null> {
    return manager.findOneBy(documentEntity, { id, deletedAt: IsNull() });
}

export async function writeDocument(manager: EntityManager, document: IdentityDocument): Promise<void> {
    await manager.upsert(documentEntity, document, ['id']);
}
