import { writeSetting } from '../storage/repositories/settingRepository';
import { lockEnabledSetting, lockOfferAnsweredSetting } from '../storage/settings/lockSettings';
import type { OperationContext } from './context';

/** Also answers the offer on Radar, so that it does not appear after the lock is turned off. */
export function setLockEnabled({ database }: OperationContext, isEnabled: boolean): Promise<void> {
    return database.transact(async (manager) => {
        await writeSetting(manager, lockEnabledSetting, isEnabled);
        await writeSetting(manager, lockOfferAnsweredSetting, true);
    });
}
