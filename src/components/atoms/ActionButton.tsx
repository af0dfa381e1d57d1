import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADII } from '../../theme/metrics';
import { useColors } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { Tappable } from './Tappable';

interface ActionButtonProps {
    label: string;
    onPress(): void;
    variant?: 'primary' | 'outlined' | 'text' | 'danger' | 'dangerText';
    icon?: IconSource;
    isDisabled?: boolean;
    /** Shows a spinner and ignores presses. */
    isBusy?: boolean;
}

export function ActionButton({ label, onPress, variant = 'primary', icon, isDisabled, isBusy }: ActionButtonProps) {
    const colors = useColors();
    const { color, ...surfaceStyle } = {
        primary: { color: colors.onPrimary, backgroundColor: colors.primary },
        outlined: { color: colors.primary, borderColor: colors.outline, borderWidth: 1 },
        text: { color: colors.primary },
        danger: { color: colors.onDanger, backgroundColor: colors.danger },
        dangerText: { color: colors.danger },
    }[variant];

    return (
        <Tappable
            aria-label={label}
            aria-busy={isBusy}
            disabled={isDisabled || isBusy}
            onPress={() => onPress()}
            style={[styles.button, surfaceStyle]}
        >
            {isBusy ? (
                <ActivityIndicator color={color} aria-hidden />
            ) : (
                icon && <Icon source={icon} size={20} color={color} />
            )}
            <AppText variant="label" color={color} isCentered style={styles.label}>
                {label}
            </AppText>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: 50,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        paddingHorizontal: 16,
        paddingVertical: 8,
        borderRadius: RADII.control,
    },
    label: { flexShrink: 1 },
});
