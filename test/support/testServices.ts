import { createMemoryServices } from './memoryServices';
import { createNodeSqliteDriver } from './nodeSqliteDriver';
import { openContext } from './openContext';

/** One phone with a fresh install. */
export function createTestServices() {
    return { ...createMemoryServices(), sqliteDriver: createNodeSqliteDriver() };
}

export function createTestContext(services = createTestServices()) {
    return openContext(services);
}
