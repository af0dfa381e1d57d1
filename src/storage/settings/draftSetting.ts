import type { Draft } from '../../domain/draft';
import type { Setting } from '../repositories/settingRepository';

export const draftSetting: Setting<Draft | null> = { key: 'draft', defaultValue: null };
