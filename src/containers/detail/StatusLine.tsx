import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/atoms/AppText';
import { Icon, type IconSource } from '../../components/atoms/Icon';
import { Tappable } from '../../components/atoms/Tappable';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { useColors } from '../../theme/theme';

interface StatusLineProps {
    icon: IconSource;
    text: string;
    action?: { label: string; onPress(): void };
}

export function StatusLine({ icon, text, action }: StatusLineProps) {
    const colors = useColors();

    return (
        <View style={styles.line}>
            <Icon source={icon} size={18} color={colors.textSecondary} />
            <View style={styles.body}>
                <AppText variant="hint">{text}</AppText>
                {action && (
                    <Tappable onPress={() => action.onPress()} style={styles.action}>
                        <AppText variant="badge" color={colors.primary}>
                            {action.label}
                        </AppText>
                    </Tappable>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', gap: 8 },
    body: { flex: 1, alignItems: 'flex-start' },
    action: {
        minHeight: MIN_TOUCH_SIZE,
        justifyContent: 'center',
        marginLeft: -8,
        marginTop: -6,
        marginBottom: -12,
        paddingHorizontal: 8,
        borderRadius: RADII.control,
    },
});
