import { useState } from 'react';
import { Keyboard } from 'react-native';

import { CalendarIcon } from '../../assets/icons';
import { formatDate, formatDateInput, getDeviceDateOrder } from '../../domain/dateFormat';
import { type DateOrder, parseDateInput } from '../../domain/dateInput';
import { IconButton } from '../atoms/IconButton';
import { CalendarSheet } from './CalendarSheet';
import { TextField, type TextFieldProps } from './TextField';

const PLACEHOLDERS: Record<DateOrder, string> = { DMY: 'DD/MM/YYYY', MDY: 'MM/DD/YYYY', YMD: 'YYYY/MM/DD' };

interface DateFieldProps extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'trailing' | 'onFocus' | 'onBlur'> {
    /** Typed text or a `CalendarDate`. Read it with `parseDateInput` and the device's date order. */
    value: string;
    onChangeText(text: string): void;
}

/** Shows a valid date with its month name while unfocused, so the user sees how the typed text was read. */
export function DateField({ value, onChangeText, hint, ...fieldProps }: DateFieldProps) {
    const [dateOrder] = useState(getDeviceDateOrder);
    const [editedText, setEditedText] = useState<string | null>(null);
    const [isCalendarOpen, setIsCalendarOpen] = useState(false);
    const date = parseDateInput(value, dateOrder);
    const isEditing = editedText !== null;

    function handleChangeText(text: string) {
        setEditedText(text);
        onChangeText(text);
    }

    function openCalendar() {
        Keyboard.dismiss();
        setIsCalendarOpen(true);
    }

    return (
        <>
            <TextField
                value={editedText ?? (date ? formatDate(date) : value)}
                hint={isEditing && date ? formatDate(date) : hint}
                placeholder={PLACEHOLDERS[dateOrder]}
                keyboardType="numbers-and-punctuation"
                onChangeText={handleChangeText}
                onFocus={() => setEditedText(date ? formatDateInput(date, dateOrder) : value)}
                onBlur={() => setEditedText(null)}
                trailing={
                    <IconButton
                        icon={CalendarIcon}
                        size={20}
                        label={`Choose from calendar: ${fieldProps.label}`}
                        onPress={openCalendar}
                    />
                }
                {...fieldProps}
            />
            {isCalendarOpen && (
                <CalendarSheet
                    title={fieldProps.label}
                    date={date}
                    onSelect={(selectedDate) => {
                        setEditedText(null);
                        onChangeText(selectedDate);
                    }}
                    onClose={() => setIsCalendarOpen(false)}
                />
            )}
        </>
    );
}
