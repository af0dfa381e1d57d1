import { ExpectedError } from '../domain/errors';
import type { Services } from '../services/services';
import { useServices } from '../services/useServices';
import { lockEnabledSetting } from '../storage/settings/lockSettings';
import { AUTHENTICATION_FAILURE_MESSAGES } from './authenticationMessages';
import { showError } from './errorStore';
import { authenticateOwner } from './lock';
import { useSetting } from './settings';

/** Resolves to true after authentication. A failure other than a cancellation opens the error dialog. */
export async function confirmOwner(services: Services, promptMessage: string): Promise<boolean> {
    const result = await authenticateOwner(services, promptMessage);

    if (result !== 'success' && result !== 'cancelled') {
        showError(new ExpectedError(`Authentication result is ${result}`, AUTHENTICATION_FAILURE_MESSAGES[result]));
    }

    return result === 'success';
}

/** Returns a function that guards a sensitive action: with the lock on, it resolves to true only after authentication. */
export function useAuthorize(): (promptMessage: string) => Promise<boolean> {
    const services = useServices();
    const isLockEnabled = useSetting(lockEnabledSetting);

    return async (promptMessage) => !isLockEnabled || confirmOwner(services, promptMessage);
}
