import type { Setting } from '../repositories/settingRepository';

export const lockEnabledSetting: Setting<boolean> = { key: 'isLockEnabled', defaultValue: false };
