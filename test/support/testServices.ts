import { openStorage } from '../../src/storage/openStorage';
import { createMemoryServices } from './memoryServices';
import { createNodeSqliteDriver } from './nodeSqliteDriver';

/** One phone with a fresh install. */
export function createTestServices() {
    return { ...createMemoryServices(), sqliteDriver: createNodeSqliteDriver() };
}

/** Opens storage for calling operations, with notifications allowed. A reported error fails the operation. */
export async function createTestContext(services = createTestServices()) {
    services.reminders.currentPermission = 'granted';

    return {
        ...(await openStorage(services)),
        services,
        reportError(error: unknown) {
            throw error;
        },
    };
}
