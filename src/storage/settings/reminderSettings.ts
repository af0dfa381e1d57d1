import { DEFAULT_REMINDER_OFFSETS } from '../../domain/reminderOffsets';
import type { Setting } from '../repositories/settingRepository';

export const defaultOffsetsSetting: Setting<number[]> = {
    key: 'defaultReminderOffsets',
    defaultValue: DEFAULT_REMINDER_OFFSETS,
};

export const hibernationNoticeDismissedSetting: Setting<boolean> = {
    key: 'isHibernationNoticeDismissed',
    defaultValue: false,
};
