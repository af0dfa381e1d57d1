import { Text, type TextProps } from 'react-native';

import { useColors } from '../../theme/theme';
import { TEXT_STYLES, type TextVariant } from '../../theme/typography';

interface AppTextProps extends TextProps {
    variant?: TextVariant;
    /** Defaults to `textSecondary` for the `hint` variant, and to `text` otherwise. */
    color?: string;
    isCentered?: boolean;
}

/** As in the platforms' own scales, text that is already large grows less than the rest, which doubles. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { title: 1.5, heading: 1.8 };

export function AppText({ variant = 'body', color, isCentered, style, ...textProps }: AppTextProps) {
    const colors = useColors();
    const defaultColor = variant === 'hint' ? colors.textSecondary : colors.text;

    return (
        <Text
            maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
            style={[
                TEXT_STYLES[variant],
                { color: color ?? defaultColor },
                isCentered && { textAlign: 'center' },
                style,
            ]}
            {...textProps}
        />
    );
}
