import { EntitySchema } from 'typeorm';

import type { ScheduledReminder } from '../../domain/records';

export const reminderEntity = new EntitySchema<ScheduledReminder>({
    name: 'reminders',
    columns: {
        id: { type: 'text', primary: true },
        documentId: { type: 'text', nullable: true },
        fireAt: { type: 'text' },
        offsetDays: { type: 'integer' },
        text: { type: 'text' },
        systemNotificationId: { type: 'text' },
    },
});
