import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createThemedStyles, useColors } from '../../theme/theme';
import { TEXT_STYLES } from '../../theme/typography';

export interface PlainInputProps extends TextInputProps {
    ref?: Ref<TextInput>;
}

/** An unframed input. Autocorrect and autofill are off by default, so the keyboard does not learn document values. */
export function PlainInput({ style, ...inputProps }: PlainInputProps) {
    const styles = useStyles();
    const colors = useColors();

    return (
        <TextInput
            autoCorrect={false}
            autoComplete="off"
            spellCheck={false}
            maxFontSizeMultiplier={2}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.primary}
            style={[styles.input, style]}
            {...inputProps}
        />
    );
}

const useStyles = createThemedStyles((colors) => ({
    input: {
        flex: 1,
        minWidth: 0,
        alignSelf: 'stretch',
        paddingHorizontal: 12,
        paddingVertical: 10,
        outlineWidth: 0,
        outlineStyle: 'solid',
        fontFamily: TEXT_STYLES.body.fontFamily,
        fontSize: TEXT_STYLES.body.fontSize,
        color: colors.text,
    },
}));
