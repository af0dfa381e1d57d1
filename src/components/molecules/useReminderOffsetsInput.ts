import { useState } from 'react';

import { normalizeReminderOffsets, parseReminderOffset, validateReminderOffsets } from '../../domain/reminderOffsets';

export type ReminderOffsetsInput = ReturnType<typeof useReminderOffsetsInput>;

/** The state of a `ReminderOffsetsEditor`. Its form calls `commitText` before saving, because Save does not blur the input. */
export function useReminderOffsetsInput(offsets: number[], onChange: (offsets: number[]) => void) {
    const [text, setText] = useState('');
    const [error, setError] = useState<string | null>(null);
    const hasText = text.trim() !== '';

    function applyOffsets(candidateOffsets: number[]): number[] | null {
        const newOffsets = normalizeReminderOffsets(candidateOffsets);
        const message = validateReminderOffsets(newOffsets);

        setError(message);
        if (message) return null;

        onChange(newOffsets);

        return newOffsets;
    }

    function toggleOffset(offset: number): void {
        applyOffsets(offsets.includes(offset) ? offsets.filter((other) => other !== offset) : [...offsets, offset]);
    }

    function changeText(newText: string): void {
        setText(newText);
        setError(null);
    }

    /** Adds the offset in `text`, if any. Returns the resulting offsets, or null after setting `error`. */
    function commitText(): number[] | null {
        const newOffsets = hasText ? applyOffsets([...offsets, parseReminderOffset(text)]) : offsets;

        if (newOffsets) setText('');

        return newOffsets;
    }

    return { offsets, text, hasText, error, toggleOffset, changeText, commitText };
}
