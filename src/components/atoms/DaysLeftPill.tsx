import { type ExpiryBand, getExpiryBand } from '../../domain/expiry';
import { formatDaysLeft } from '../../domain/labels';
import type { Tone } from '../../theme/colors';
import { Pill } from './Pill';

export const BAND_TONES: Record<ExpiryBand, Tone> = {
    expired: 'danger',
    thisWeek: 'urgent',
    thisMonth: 'warning',
    monthsOut: 'accent',
};

export function DaysLeftPill({ daysLeft }: { daysLeft: number }) {
    const band = getExpiryBand(daysLeft);

    return <Pill label={formatDaysLeft(daysLeft)} tone={band ? BAND_TONES[band] : 'neutral'} />;
}
