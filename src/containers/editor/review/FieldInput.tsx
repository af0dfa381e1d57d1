import { useState } from 'react';

import { DateField } from '../../../components/molecules/DateField';
import { OptionSheet } from '../../../components/molecules/OptionSheet';
import { SelectField } from '../../../components/molecules/SelectField';
import { TextField, type TextFieldProps } from '../../../components/molecules/TextField';
import type { FieldDef } from '../../../domain/template';

interface FieldInputProps extends Omit<TextFieldProps, 'label' | 'value' | 'onChangeText'> {
    field: FieldDef;
    value: string;
    onChangeText(text: string): void;
}

function OptionInput({ field, value, onChangeText, warning, error, footer }: FieldInputProps) {
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const options = [...(field.options ?? []), ''].map((option) => ({
        label: option || 'None',
        isSelected: option === value,
        onPress: () => onChangeText(option),
    }));

    return (
        <>
            <SelectField
                label={field.label}
                value={value}
                warning={warning}
                error={error}
                footer={footer}
                onPress={() => setIsSheetOpen(true)}
            />
            {isSheetOpen && <OptionSheet title={field.label} options={options} onClose={() => setIsSheetOpen(false)} />}
        </>
    );
}

/** The input for the kind of `field`. */
export function FieldInput({ field, ...inputProps }: FieldInputProps) {
    if (field.kind === 'select') return <OptionInput field={field} {...inputProps} />;
    if (field.kind === 'date') return <DateField label={field.label} {...inputProps} />;

    return (
        <TextField
            label={field.label}
            placeholder={field.required ? undefined : 'Optional'}
            autoCapitalize={field.isIdentifier ? 'characters' : 'words'}
            keyboardType={field.kind === 'number' ? 'numeric' : 'default'}
            {...inputProps}
        />
    );
}
