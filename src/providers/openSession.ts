import type { QueryClient } from '@tanstack/react-query';

import type { OperationContext } from '../operations/context';
import type { Services } from '../services/services';
import { openStorage } from '../storage/openStorage';
import { createDocumentsQuery } from '../store/documents';
import { showError } from '../store/errorStore';
import { createPeopleQuery } from '../store/people';
import { createQueryClient } from '../store/queryClient';
import { resetSessionStores } from '../store/sessionStore';
import { createSettingsQuery } from '../store/settings';
import { updateToday } from '../store/todayStore';

export interface OpenSession {
    context: OperationContext;
    queryClient: QueryClient;
}

/** Never rejects: a connection that fails to close must not prevent an erase or the next launch. */
export function closeSession(context: OperationContext): Promise<void> {
    return context.database.close().catch(() => undefined);
}

/** Opens storage and loads what the first screen needs, so that it renders without a loading state. */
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
        ]);
    } catch (error) {
        await closeSession(context);
        throw error;
    }

    return { context, queryClient };
}
