import type { OperationContext } from '../operations/context';
import { readSetting, writeSetting } from '../storage/repositories/settingRepository';
import { type SyncState, syncStateSetting } from '../storage/settings/syncSettings';

export function readSyncState({ database }: OperationContext): Promise<SyncState> {
    return database.read((manager) => readSetting(manager, syncStateSetting));
}

export function patchSyncState({ database }: OperationContext, patch: Partial<SyncState>): Promise<void> {
    return database.transact(async (manager) =>
        writeSetting(manager, syncStateSetting, { ...(await readSetting(manager, syncStateSetting)), ...patch })
    );
}
