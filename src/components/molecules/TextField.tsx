import { type ReactNode, useState } from 'react';

import { PlainInput, type PlainInputProps } from '../atoms/PlainInput';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

export interface TextFieldProps extends FieldFrameProps, PlainInputProps {
    trailing?: ReactNode;
}

export function TextField({
    label,
    hint,
    warning,
    error,
    footer,
    trailing,
    onFocus,
    onBlur,
    ...inputProps
}: TextFieldProps) {
    const [isFocused, setIsFocused] = useState(false);

    return (
        <FieldFrame label={label} hint={hint} warning={warning} error={error} footer={footer} isFocused={isFocused}>
            <PlainInput
                aria-label={label}
                accessibilityHint={error || warning || hint}
                onFocus={(event) => {
                    setIsFocused(true);
                    onFocus?.(event);
                }}
                onBlur={(event) => {
                    setIsFocused(false);
                    onBlur?.(event);
                }}
                {...inputProps}
            />
            {trailing}
        </FieldFrame>
    );
}
