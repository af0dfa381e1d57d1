import { documentEntity } from './entities/documentEntity';
import { pageEntity } from './entities/pageEntity';
import { personEntity } from './entities/personEntity';
import { reminderEntity } from './entities/reminderEntity';
import { settingEntity } from './entities/settingEntity';
import { shareLogEntity } from './entities/shareLogEntity';
import { syncedVersionEntity } from './entities/syncedVersionEntity';
import { CreateTables } from './migrations/createTables';

export const ENTITIES = [
    personEntity,
    documentEntity,
    pageEntity,
    shareLogEntity,
    reminderEntity,
    settingEntity,
    syncedVersionEntity,
];

/** A released migration never changes. */
export const MIGRATIONS = [CreateTables];
