import type { QueryClient } from '@tanstack/react-query';

import type { OperationContext } from '../operations/context';
import type { Services } from '../services/services';
import { openStorage } from '../storage/openStorage';
import { entitlementSetting } from '../storage/settings/entitlementSetting';
import { lockEnabledSetting } from '../storage/settings/lockSettings';
import { defaultOffsetsSetting } from '../storage/settings/reminderSettings';
import { createDocumentsQuery } from '../store/documents';
import { showError } from '../store/errorStore';
import { createPeopleQuery } from '../store/people';
import { createQueryClient } from '../store/queryClient';
import { resetSessionStores } from '../store/sessionStore';
import { createSettingQuery } from '../store/settings';
import { updateToday } from '../store/todayStore';

export interface OpenSession {
    context: OperationContext;
    queryClient: QueryClient;
}

/** Opens storage and loads what the first screen needs, so that it renders without a loading state. */
export async function openSession(services: Services): Promise<OpenSession> {
    const context = { ...(await openStorage(services)), services, reportError: (error: unknown) => showError(error) };
    const queryClient = createQueryClient();

    resetSessionStores();
    updateToday(services.clock.getNow());

    await Promise.all([
        queryClient.prefetchQuery(createPeopleQuery(context)),
        queryClient.prefetchQuery(createDocumentsQuery(context)),
        queryClient.prefetchQuery(createSettingQuery(context, lockEnabledSetting)),
        queryClient.prefetchQuery(createSettingQuery(context, entitlementSetting)),
        queryClient.prefetchQuery(createSettingQuery(context, defaultOffsetsSetting)),
    ]);

    return { context, queryClient };
}
