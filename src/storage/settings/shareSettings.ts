import type { ShareDetails } from '../../domain/shareLog';
import type { Setting } from '../repositories/settingRepository';

/** The shares whose sheet has opened and has not reported a result. */
export const pendingSharesSetting: Setting<ShareDetails[]> = { key: 'pendingShares', defaultValue: [] };
