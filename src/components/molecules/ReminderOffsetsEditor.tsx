import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlusIcon } from '../../assets/icons';
import { formatCount } from '../../domain/labels';
import { normalizeReminderOffsets, parseReminderOffset, validateReminderOffsets } from '../../domain/reminderOffsets';
import { ChoiceChip } from '../atoms/ChoiceChip';
import { IconButton } from '../atoms/IconButton';
import { TextField } from './TextField';

const SUGGESTED_OFFSETS = [365, 270, 180, 90, 60, 30, 14, 7, 1, 0];

interface ReminderOffsetsEditorProps {
    offsets: number[];
    onChange(offsets: number[]): void;
}

export function ReminderOffsetsEditor({ offsets, onChange }: ReminderOffsetsEditorProps) {
    const [customText, setCustomText] = useState('');
    const [error, setError] = useState<string | null>(null);

    function applyOffsets(candidateOffsets: number[]): boolean {
        const newOffsets = normalizeReminderOffsets(candidateOffsets);
        const message = validateReminderOffsets(newOffsets);

        setError(message);
        if (!message) onChange(newOffsets);

        return !message;
    }

    function toggleOffset(offset: number) {
        applyOffsets(offsets.includes(offset) ? offsets.filter((other) => other !== offset) : [...offsets, offset]);
    }

    function addCustomOffset() {
        if (customText.trim() !== '' && applyOffsets([...offsets, parseReminderOffset(customText)])) setCustomText('');
    }

    return (
        <View style={styles.editor}>
            <View style={styles.chips}>
                {normalizeReminderOffsets([...SUGGESTED_OFFSETS, ...offsets]).map((offset) => (
                    <ChoiceChip
                        key={offset}
                        role="checkbox"
                        label={offset === 0 ? 'On the day' : formatCount(offset, 'day')}
                        isSelected={offsets.includes(offset)}
                        onPress={() => toggleOffset(offset)}
                    />
                ))}
            </View>
            <TextField
                label="Another number of days"
                placeholder="For example 45"
                keyboardType="number-pad"
                returnKeyType="done"
                value={customText}
                error={error}
                onChangeText={setCustomText}
                onBlur={addCustomOffset}
                trailing={<IconButton icon={PlusIcon} label="Add reminder" onPress={addCustomOffset} />}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    editor: { gap: 16 },
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
