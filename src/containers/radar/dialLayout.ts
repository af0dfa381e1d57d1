import { BAND_MAX_DAYS, EXPIRY_BANDS, type ExpiryBand } from '../../domain/expiry';
import type { ExpiringDocument, Radar } from '../../domain/radar';

export const MARKER_SIZE = 28;

/** The distance between marker centres along a ring. */
const MARKER_SPACING = MARKER_SIZE + 6;
/** The radius of the innermost band, as a fraction of the dial's. The other three share the rest equally. */
const CENTER_FRACTION = 0.31;

export interface DialMarker {
    band: ExpiryBand;
    /** From the dial's centre: `x` to the right, `y` upwards. */
    x: number;
    y: number;
    /** More than one when the ring is full and this marker stands for the rest of the band. */
    entries: ExpiringDocument[];
}

export function getBandRadii(band: ExpiryBand, dialRadius: number): { inner: number; outer: number } {
    const index = EXPIRY_BANDS.indexOf(band);
    const ringWidth = (dialRadius * (1 - CENTER_FRACTION)) / (EXPIRY_BANDS.length - 1);
    const outer = dialRadius * CENTER_FRACTION + ringWidth * index;

    return { inner: index === 0 ? 0 : outer - ringWidth, outer };
}

/** The position of `daysLeft` in its band, from 0 (soonest) to 1. */
function getBandFraction(band: ExpiryBand, daysLeft: number): number {
    const previousBand = EXPIRY_BANDS[EXPIRY_BANDS.indexOf(band) - 1];

    if (!previousBand) return 0.5;

    const minDays = BAND_MAX_DAYS[previousBand] + 1;

    return (daysLeft - minDays) / (BAND_MAX_DAYS[band] - minDays);
}

function layOutBand(band: ExpiryBand, entries: ExpiringDocument[], dialRadius: number): DialMarker[] {
    const { inner, outer } = getBandRadii(band, dialRadius);
    const radius = band === 'expired' ? outer - MARKER_SPACING / 2 : (inner + outer) / 2;
    const edgeAngle = Math.asin(Math.min(1, MARKER_SPACING / 2 / radius));
    const angleStep = 2 * edgeAngle;
    const arcAngle = Math.PI - 2 * edgeAngle;
    const markerCount = Math.min(entries.length, Math.floor(arcAngle / angleStep) + 1);
    const freeAngle = arcAngle - (markerCount - 1) * angleStep;

    // Each marker reserves one step, and days left distribute the free angle. The order is kept, so none overlap.
    return entries.slice(0, markerCount).map((entry, index) => {
        const angle = edgeAngle + index * angleStep + freeAngle * getBandFraction(band, entry.daysLeft);

        return {
            band,
            x: -radius * Math.cos(angle),
            y: radius * Math.sin(angle),
            entries: index === markerCount - 1 ? entries.slice(index) : [entry],
        };
    });
}

/** Puts each document on its band's ring, soonest on the left. */
export function layOutDial(bands: Radar['bands'], dialRadius: number): DialMarker[] {
    return bands.flatMap(({ band, entries }) => layOutBand(band, entries, dialRadius));
}
