import { StyleSheet, View } from 'react-native';

import { getInitials } from '../../domain/people';
import type { Person } from '../../domain/records';
import { RADII } from '../../theme/metrics';
import { useColors } from '../../theme/theme';
import { AppText } from './AppText';

interface AvatarProps {
    person: Pick<Person, 'name' | 'color'>;
    size?: number;
    ringColor?: string;
}

export function Avatar({ person, size = 40, ringColor }: AvatarProps) {
    const colors = useColors();
    const ringStyle = ringColor ? { borderWidth: 2, borderColor: ringColor } : null;

    return (
        <View
            aria-hidden
            style={[styles.circle, ringStyle, { width: size, height: size, backgroundColor: person.color }]}
        >
            <AppText
                variant="badge"
                color={colors.onBrand}
                allowFontScaling={false}
                style={{ fontSize: size * 0.37, lineHeight: size * 0.5 }}
            >
                {getInitials(person.name)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
});
