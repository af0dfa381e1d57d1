import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { RADII } from '../../theme/metrics';
import { useColors } from '../../theme/theme';
import { AppText } from './AppText';

export function Pill({ label, tone }: { label: string; tone: Tone }) {
    const { text, fill } = useColors().tones[tone];

    return (
        <View style={[styles.pill, { backgroundColor: fill }]}>
            <AppText variant="badge" color={text} numberOfLines={1} maxFontSizeMultiplier={1.5}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    pill: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: RADII.pill },
});
