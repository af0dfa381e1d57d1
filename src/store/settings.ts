import { useSuspenseQuery } from '@tanstack/react-query';

import { useOperationContext } from './session';
import { createStoredQuery } from './storedQuery';
import { useOperation } from './useOperation';
import type { OperationContext } from '../operations/context';
import { readSetting, type Setting, writeSetting } from '../storage/repositories/settingRepository';

export function createSettingQuery<Value>(context: OperationContext, setting: Setting<Value>) {
    return createStoredQuery(context, ['setting', setting.key], (manager) => readSetting(manager, setting));
}

/** Suspends on first use, unless `setting` is preloaded at launch. */
export function useSetting<Value>(setting: Setting<Value>): Value {
    return useSuspenseQuery(createSettingQuery(useOperationContext(), setting)).data;
}

export function useSaveSetting<Value>(setting: Setting<Value>) {
    return useOperation(
        ({ database }, value: Value) => database.transact((manager) => writeSetting(manager, setting, value)),
        'Couldn’t save the setting'
    );
}
