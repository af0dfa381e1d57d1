import { useSetting } from './settings';
import { useServices } from '../services/useServices';
import { lockEnabledSetting } from '../storage/settings/lockSettings';

/** Returns a function that guards a sensitive action: with the lock on, it resolves to true only after authentication. */
export function useAuthorize(): (promptMessage: string) => Promise<boolean> {
    const { authenticator } = useServices();
    const isLockEnabled = useSetting(lockEnabledSetting);

    return async (promptMessage) => !isLockEnabled || (await authenticator.authenticate(promptMessage)) === 'success';
}
