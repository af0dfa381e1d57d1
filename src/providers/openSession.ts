import type { QueryClient } from '@tanstack/react-query';

import type { OperationContext } from '../operations/context';
import type { Services } from '../services/services';
import { openStorage } from '../storage/openStorage';
import { createRevisionQuery } from '../store/backup';
import { createDocumentsQuery } from '../store/documents';
import { showError } from '../store/errorStore';
import { createPeopleQuery } from '../store/people';
import { createQueryClient } from '../store/queryClient';
import { createCurrentKeyIdQuery } from '../store/recoveryKey';
import { resetSessionStores } from '../store/sessionStore';
import { createSettingsQuery } from '../store/settings';
import { createSyncStateQuery } from '../store/sync';
import { updateToday } from '../store/todayStore';

export interface OpenSession {
    context: OperationContext;
    queryClient: QueryClient;
}

/** Never rejects: a connection that fails to close must not prevent an erase or the next launch. */
export function closeSession(context: OperationContext): Promise<void> {
    return context.database.close().catch(() => undefined);
}

/** Opens storage and loads what the four tabs need, so that they render without a loading state. */
export async function openSession(services: Services): Promise<OpenSession> {
    const context = { ...(await openStorage(services)), services, reportError: (error: unknown) => showError(error) };
    const queryClient = createQueryClient();

    resetSessionStores();
    updateToday(services.clock.getNow());

    try {
        await Promise.all([
            queryClient.fetchQuery(createPeopleQuery(context)),
            queryClient.fetchQuery(createDocumentsQuery(context)),
            queryClient.fetchQuery(createSettingsQuery(context)),
            queryClient.prefetchQuery(createSyncStateQuery(context)),
            queryClient.prefetchQuery(createRevisionQuery(context)),
            queryClient.prefetchQuery(createCurrentKeyIdQuery(services)),
        ]);
    } catch (error) {
        await closeSession(context);
        throw error;
    }

    return { context, queryClient };
}
