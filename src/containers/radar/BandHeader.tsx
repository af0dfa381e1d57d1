import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { BAND_TONES } from '../../components/atoms/DaysLeftPill';
import type { ExpiryBand } from '../../domain/expiry';
import { BAND_LABELS, formatCount } from '../../domain/labels';
import { RADII } from '../../theme/metrics';
import { useColors } from '../../theme/theme';

export function BandHeader({ band, documentCount }: { band: ExpiryBand; documentCount: number }) {
    const colors = useColors();
    const { fill, text } = colors.tones[BAND_TONES[band]];

    return (
        <LinearGradient
            accessible
            role="heading"
            aria-label={`${BAND_LABELS[band]}, ${formatCount(documentCount, 'document')}`}
            colors={[fill, colors.background]}
            start={{ x: 0.1, y: 0 }}
            end={{ x: 1, y: 0 }}
            style={styles.header}
        >
            <AppText variant="badge" color={text}>
                {BAND_LABELS[band]}
            </AppText>
            <AppText variant="badge" color={text}>
                {documentCount || 'None'}
            </AppText>
        </LinearGradient>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        justifyContent: 'space-between',
        marginTop: 12,
        paddingHorizontal: 12,
        paddingVertical: 5,
        borderRadius: RADII.pill,
    },
});
