import type { ReactNode } from 'react';

import { MIN_TOUCH_SIZE, RADII } from '../../theme/metrics';
import { createThemedStyles, useColors } from '../../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconSource } from './Icon';
import { Tappable } from './Tappable';

const CHIP_HEIGHT = 36;

interface ChoiceChipProps {
    label: string;
    isSelected: boolean;
    onPress(): void;
    role?: 'button' | 'radio' | 'checkbox';
    leading?: ReactNode;
    trailingIcon?: IconSource;
}

export function ChoiceChip({ label, isSelected, onPress, role = 'button', leading, trailingIcon }: ChoiceChipProps) {
    const styles = useStyles();
    const colors = useColors();
    const color = isSelected ? colors.onPrimary : colors.text;

    return (
        <Tappable
            role={role}
            aria-checked={role === 'button' ? undefined : isSelected}
            hitSlop={(MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2}
            onPress={() => onPress()}
            style={[styles.chip, isSelected && styles.selected]}
        >
            {leading}
            <AppText variant="smallLabel" color={color} numberOfLines={1} style={styles.label}>
                {label}
            </AppText>
            {trailingIcon && <Icon source={trailingIcon} size={16} color={color} />}
        </Tappable>
    );
}

const useStyles = createThemedStyles((colors) => ({
    chip: {
        minHeight: CHIP_HEIGHT,
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: 14,
        borderRadius: RADII.round,
        borderWidth: 1,
        borderColor: colors.outline,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
    label: { flexShrink: 1 },
}));
