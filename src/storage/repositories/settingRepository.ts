import type { EntityManager } from 'typeorm';

import { settingEntity } from '../entities/settingEntity';

/** A JSON value that belongs to this device and is never synced. A released `key` and its value shape never change. */
export interface Setting<Value> {
    key: string;
    defaultValue: Value;
}

export async function readSetting<Value>(
    manager: EntityManager,
    { key, defaultValue }: Setting<Value>
): Promise<Value> {
    const row = await manager.findOneBy(settingEntity, { key });

    return row ? JSON.parse(row.json) : defaultValue;
}

export async function writeSetting<Value>(
    manager: EntityManager,
    { key }: Setting<Value>,
    value: Value
): Promise<void> {
    await manager.upsert(settingEntity, { key, json: JSON.stringify(value) }, ['key']);
}

/** Returns every stored value by its key. */
export async function readStoredSettings(manager: EntityManager): Promise<Record<string, unknown>> {
    const rows = await manager.find(settingEntity);

    return Object.fromEntries(rows.map(({ key, json }) => [key, JSON.parse(json)]));
}

export function getSettingValue<Value>(
    storedSettings: Record<string, unknown>,
    { key, defaultValue }: Setting<Value>
): Value {
    return key in storedSettings ? (storedSettings[key] as Value) : defaultValue;
}
