import { useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../components/atoms/AppText';
import { Avatar } from '../../components/atoms/Avatar';
import { BAND_TONES } from '../../components/atoms/DaysLeftPill';
import { Tappable } from '../../components/atoms/Tappable';
import { BAND_MAX_DAYS, EXPIRY_BANDS, type ExpiryBand } from '../../domain/expiry';
import { BAND_LABELS, formatDaysLeft, formatOwnedTitle } from '../../domain/labels';
import type { Radar } from '../../domain/radar';
import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '../../theme/metrics';
import { createThemedStyles, useColors } from '../../theme/theme';
import { type DialMarker, getBandRadii, layOutDial, MARKER_SIZE } from './dialLayout';

const MAX_DIAL_RADIUS = 200;
const OUTERMOST_FIRST = [...EXPIRY_BANDS].reverse();

interface RadarDialProps {
    bands: Radar['bands'];
    onOpenDocument(documentId: string): void;
    onShowBand(band: ExpiryBand): void;
}

function Marker({
    marker,
    dialRadius,
    onOpenDocument,
    onShowBand,
}: Omit<RadarDialProps, 'bands'> & { marker: DialMarker; dialRadius: number }) {
    const styles = useStyles();
    const colors = useColors();
    const { band, entries, x, y } = marker;
    const entry = entries.length === 1 ? entries[0] : undefined;
    const label = entry
        ? `${formatOwnedTitle(entry.person, entry.document.title)} on the dial, ${formatDaysLeft(entry.daysLeft)}`
        : `${entries.length} more in ${BAND_LABELS[band]}`;

    return (
        <Tappable
            aria-label={label}
            hitSlop={(MIN_TOUCH_SIZE - MARKER_SIZE) / 2}
            onPress={() => (entry ? onOpenDocument(entry.document.id) : onShowBand(band))}
            style={[
                styles.marker,
                !entry && styles.groupMarker,
                { left: dialRadius + x - MARKER_SIZE / 2, top: dialRadius - y - MARKER_SIZE / 2 },
            ]}
        >
            {entry ? (
                <Avatar person={entry.person} size={MARKER_SIZE} ringColor={colors.background} />
            ) : (
                <AppText variant="caption" color={colors.background} allowFontScaling={false}>
                    {entries.length > 99 ? '99+' : `+${entries.length}`}
                </AppText>
            )}
        </Tappable>
    );
}

/** A half dial with one ring per band. Documents move towards the centre as they come due. */
export function RadarDial({ bands, ...callbacks }: RadarDialProps) {
    const styles = useStyles();
    const colors = useColors();
    const dialRadius = Math.min(useWindowDimensions().width / 2 - SCREEN_MARGIN, MAX_DIAL_RADIUS);

    return (
        <View style={[styles.dial, { width: 2 * dialRadius }]}>
            <Svg width={2 * dialRadius} height={dialRadius} aria-hidden>
                {OUTERMOST_FIRST.map((band) => {
                    const radius = getBandRadii(band, dialRadius).outer - 1;
                    const { fill, text } = colors.tones[BAND_TONES[band]];
                    const path = `M${dialRadius - radius} ${dialRadius - 1}a${radius} ${radius} 0 0 1 ${2 * radius} 0Z`;

                    return <Path key={band} d={path} fill={fill} stroke={text} strokeOpacity={0.28} />;
                })}
            </Svg>
            <View aria-hidden style={styles.scale}>
                {OUTERMOST_FIRST.map((band) => {
                    const { inner, outer } = getBandRadii(band, dialRadius);
                    const isCenter = band === 'expired';

                    return (
                        <AppText
                            key={band}
                            variant="caption"
                            color={colors.textSecondary}
                            isCentered
                            allowFontScaling={false}
                            style={{ width: isCenter ? 2 * outer : outer - inner }}
                        >
                            {isCenter ? BAND_LABELS.expired : `${BAND_MAX_DAYS[band]} d`}
                        </AppText>
                    );
                })}
            </View>
            {layOutDial(bands, dialRadius).map((marker) => (
                <Marker key={marker.entries[0]?.document.id} marker={marker} dialRadius={dialRadius} {...callbacks} />
            ))}
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    dial: { alignSelf: 'center' },
    scale: { flexDirection: 'row', marginTop: 4 },
    marker: {
        position: 'absolute',
        width: MARKER_SIZE,
        height: MARKER_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.round,
    },
    groupMarker: { backgroundColor: colors.text },
}));
