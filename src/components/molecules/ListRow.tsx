import type { ReactNode } from 'react';
import { type AccessibilityProps, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { NavArrowRightIcon } from '../../assets/icons';
import { useColors } from '../../theme/theme';
import { AppText } from '../atoms/AppText';
import { Icon } from '../atoms/Icon';
import { Tappable } from '../atoms/Tappable';
import { useHasLargeText } from '../useHasLargeText';

export interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-label' | 'aria-checked'> {
    title: string;
    titleColor?: string;
    /** A string is shown as a hint. */
    subtitle?: ReactNode;
    leading?: ReactNode;
    /** A pill or a short text. It replaces `trailing`, and moves below the subtitle with large text. */
    status?: ReactNode;
    /** Defaults to a chevron if `onPress` is set; pass null for none. */
    trailing?: ReactNode;
    onPress?(): void;
    isDisabled?: boolean;
    style?: StyleProp<ViewStyle>;
}

export function ListRow({
    title,
    titleColor,
    subtitle,
    leading,
    status,
    trailing,
    onPress,
    isDisabled,
    style,
    ...accessibilityProps
}: ListRowProps) {
    const colors = useColors();
    const hasLargeText = useHasLargeText();
    const chevron = onPress && <Icon source={NavArrowRightIcon} size={20} color={colors.textSecondary} />;
    const content = (
        <>
            {leading}
            <View style={styles.text}>
                <AppText variant="label" color={titleColor}>
                    {title}
                </AppText>
                {typeof subtitle === 'string' ? <AppText variant="hint">{subtitle}</AppText> : subtitle}
                {status && hasLargeText && <View style={styles.stackedStatus}>{status}</View>}
            </View>
            {status && !hasLargeText && status}
            {!status && (trailing === undefined ? chevron : trailing)}
        </>
    );

    if (!onPress) return <View style={[styles.row, style]}>{content}</View>;

    return (
        <Tappable disabled={isDisabled} onPress={() => onPress()} style={[styles.row, style]} {...accessibilityProps}>
            {content}
        </Tappable>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: 12,
        paddingVertical: 10,
    },
    text: { flex: 1 },
    stackedStatus: { alignItems: 'flex-start', marginTop: 4 },
});
