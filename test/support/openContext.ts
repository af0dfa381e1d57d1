import { openStorage } from '../../src/storage/openStorage';

/** Opens storage for calling operations, with notifications allowed. A reported error fails the operation. */
export async function openContext(services) {
    services.reminders.currentPermission = 'granted';

    return {
        ...(await openStorage(services)),
        services,
        reportError(error: unknown) {
            throw error;
        },
    };
}
