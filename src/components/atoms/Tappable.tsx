import { Pressable, type PressableProps, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useColors } from '../../theme/theme';

interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
    style?: StyleProp<ViewStyle>;
    children?: React.ReactNode;
}

/** A `Pressable` with the app's pressed and disabled appearance. Its role defaults to `button`. */
export function Tappable({ style, children, disabled, ...pressableProps }: TappableProps) {
    const colors = useColors();

    return (
        <Pressable
            role="button"
            disabled={disabled}
            style={[styles.clipped, style, disabled && styles.disabled]}
            {...pressableProps}
        >
            {({ pressed }) => (
                <>
                    {children}
                    {pressed && (
                        <View
                            style={[
                                StyleSheet.absoluteFill,
                                { backgroundColor: colors.pressedOverlay, pointerEvents: 'none' },
                            ]}
                        />
                    )}
                </>
            )}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    clipped: { overflow: 'hidden' },
    disabled: { opacity: 0.45 },
});
