import { View } from 'react-native';

import { RADII } from '../../theme/metrics';
import { createThemedStyles, useColors } from '../../theme/theme';

/** `fraction` is clamped to the range 0 to 1. */
export function ProgressBar({ fraction, label, color }: { fraction: number; label: string; color?: string }) {
    const styles = useStyles();
    const colors = useColors();
    const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);

    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
        >
            <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color ?? colors.primary }]} />
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    track: { alignSelf: 'stretch', borderRadius: RADII.round, backgroundColor: colors.surfaceVariant },
    fill: { height: 6, borderRadius: RADII.round },
}));
