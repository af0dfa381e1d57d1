import type { Ref } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { PlusIcon } from '../../assets/icons';
import { formatCount } from '../../domain/labels';
import { normalizeReminderOffsets } from '../../domain/reminderOffsets';
import { ChoiceChip } from '../atoms/ChoiceChip';
import { IconButton } from '../atoms/IconButton';
import { TextField } from './TextField';
import type { ReminderOffsetsInput } from './useReminderOffsetsInput';

const SUGGESTED_OFFSETS = [365, 270, 180, 90, 60, 30, 14, 7, 1, 0];

interface ReminderOffsetsEditorProps {
    input: ReminderOffsetsInput;
    inputRef?: Ref<TextInput>;
}

export function ReminderOffsetsEditor({ input, inputRef }: ReminderOffsetsEditorProps) {
    const { offsets, text, error, toggleOffset, changeText, commitText } = input;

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
                ref={inputRef}
                label="Another number of days"
                placeholder="For example 45"
                keyboardType="number-pad"
                returnKeyType="done"
                value={text}
                error={error}
                onChangeText={changeText}
                onBlur={commitText}
                trailing={<IconButton icon={PlusIcon} label="Add reminder" onPress={commitText} />}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    editor: { gap: 16 },
    chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
