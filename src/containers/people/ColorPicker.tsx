import { StyleSheet, View } from 'react-native';

import { CheckIcon } from '../../assets/icons';
import { Icon } from '../../components/atoms/Icon';
import { Tappable } from '../../components/atoms/Tappable';
import { PERSON_COLORS } from '../../domain/people';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { useColors } from '../../theme/theme';

export function ColorPicker({ color, onChange }: { color: string; onChange(color: string): void }) {
    const colors = useColors();

    return (
        <View role="radiogroup" aria-label="Colour" style={styles.grid}>
            {PERSON_COLORS.map(({ name, value }) => (
                <View key={value} style={styles.cell}>
                    <Tappable
                        role="radio"
                        aria-label={name}
                        aria-checked={value === color}
                        onPress={() => onChange(value)}
                        style={[styles.ring, { borderColor: value === color ? colors.text : 'transparent' }]}
                    >
                        <View style={[styles.swatch, { backgroundColor: value }]}>
                            {value === color && <Icon source={CheckIcon} color={colors.onBrand} />}
                        </View>
                    </Tappable>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
    cell: { width: '25%', alignItems: 'center' },
    ring: { padding: 3, borderWidth: 2, borderRadius: RADII.round },
    swatch: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.round,
    },
});
