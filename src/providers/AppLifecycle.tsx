import { useDraftLifecycle } from './lifecycle/useDraftLifecycle';
import { useEntitlementLifecycle } from './lifecycle/useEntitlementLifecycle';
import { useReminderLifecycle } from './lifecycle/useReminderLifecycle';
import { useShareLifecycle } from './lifecycle/useShareLifecycle';
import { useSyncLifecycle } from './lifecycle/useSyncLifecycle';
import { useTodayLifecycle } from './lifecycle/useTodayLifecycle';

/** Runs the work that belongs to launch, foreground and system events. It stays mounted while the app is locked. */
export function AppLifecycle() {
    useTodayLifecycle();
    useDraftLifecycle();
    useShareLifecycle();
    useReminderLifecycle();
    useEntitlementLifecycle();
    useSyncLifecycle();

    return null;
}
