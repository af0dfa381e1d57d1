import { EntitySchema } from 'typeorm';

export const settingEntity = new EntitySchema<{ key: string; json: string }>({
    name: 'settings',
    columns: {
        key: { type: 'text', primary: true },
        json: { type: 'text' },
    },
});
