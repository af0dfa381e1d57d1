import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { RADII } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';

const THUMB_TRAVEL = 20;

/** Display only: the row that contains it is the switch control. */
export function Toggle({ isOn }: { isOn: boolean }) {
    const styles = useStyles();
    const thumbPosition = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
    }));

    return (
        <View style={[styles.track, isOn && styles.activeTrack]}>
            <Animated.View style={[styles.thumb, isOn && styles.activeThumb, thumbPosition]} />
        </View>
    );
}

const useStyles = createThemedStyles((colors) => ({
    track: { width: 50, padding: 3, borderRadius: RADII.round, backgroundColor: colors.outline },
    activeTrack: { backgroundColor: colors.primary },
    thumb: { width: 24, height: 24, borderRadius: RADII.round, backgroundColor: colors.onBrand },
    activeThumb: { backgroundColor: colors.onPrimary },
}));
