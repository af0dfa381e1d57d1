import type { Setting } from '../repositories/settingRepository';

export const lockEnabledSetting: Setting<boolean> = { key: 'isLockEnabled', defaultValue: false };

export const lockOfferAnsweredSetting: Setting<boolean> = { key: 'isLockOfferAnswered', defaultValue: false };
