import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../theme/metrics';
import { useColors } from '../../theme/theme';
import { AppText } from '../atoms/AppText';

export interface FieldFrameProps {
    label: string;
    hint?: string;
    /** Highlights the field for review. */
    warning?: string;
    error?: string | null;
    /** Rendered below the message. */
    footer?: ReactNode;
}

/** The label, outline and message around an input. */
export function FieldFrame({
    label,
    hint,
    warning,
    error,
    footer,
    isFocused,
    children,
}: FieldFrameProps & { isFocused?: boolean; children: ReactNode }) {
    const colors = useColors();
    const tone = (error && colors.tones.danger) || (warning && colors.tones.warning) || null;
    const message = error || warning || hint;
    const boxColors = {
        borderColor: tone?.text ?? (isFocused ? colors.primary : colors.outline),
        backgroundColor: warning && !error ? tone?.fill : undefined,
    };

    return (
        <View style={styles.field}>
            <AppText variant="hint" aria-hidden>
                {label}
            </AppText>
            <View style={[styles.box, boxColors]}>{children}</View>
            {message ? (
                <AppText variant="hint" color={tone?.text} role={error ? 'alert' : undefined} aria-live="polite">
                    {message}
                </AppText>
            ) : null}
            {footer}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 4 },
    box: { minHeight: 48, flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADII.control },
});
