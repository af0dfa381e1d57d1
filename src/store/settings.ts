import { type QueryClient, useSuspenseQuery } from '@tanstack/react-query';

import type { OperationContext } from '../operations/context';
import {
    getSettingValue,
    readStoredSettings,
    type Setting,
    writeSetting,
} from '../storage/repositories/settingRepository';
import { useOperationContext } from './session';
import { createStoredQuery, STORED_QUERY_KEY } from './storedQuery';
import { useOperation } from './useOperation';

/** `refreshSettings` also refreshes every query whose key starts with this one. */
export const SETTINGS_KEY = 'settings';

export function createSettingsQuery(context: OperationContext) {
    return createStoredQuery(context, [SETTINGS_KEY], readStoredSettings);
}

/** For a write that changed only a setting and did not go through `useOperation`. */
export function refreshSettings(queryClient: QueryClient): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: [STORED_QUERY_KEY, SETTINGS_KEY], refetchType: 'all' });
}

export function useSetting<Value>(setting: Setting<Value>): Value {
    return useSuspenseQuery({
        ...createSettingsQuery(useOperationContext()),
        select: (storedSettings) => getSettingValue(storedSettings, setting),
    }).data;
}

export function useSaveSetting<Value>(setting: Setting<Value>) {
    return useOperation(
        ({ database }, value: Value) => database.transact((manager) => writeSetting(manager, setting, value)),
        'Couldn’t save the setting'
    );
}
