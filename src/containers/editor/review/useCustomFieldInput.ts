import { useState } from 'react';

import { validateLabel } from '../../../domain/documentValidation';
import type { FieldDef } from '../../../domain/template';
import { useServices } from '../../../services/useServices';
import { editDraft } from '../../../store/draft/draftStore';

export type CustomFieldInput = ReturnType<typeof useCustomFieldInput>;

/** The state of a `CustomFieldComposer`. `text` is null while the composer is closed. */
export function useCustomFieldInput() {
    const { cipher } = useServices();
    const [text, setText] = useState<string | null>(null);
    const [error, setError] = useState<string | null>(null);
    const label = text?.trim() ?? '';

    function changeText(newText: string | null): void {
        setText(newText);
        setError(null);
    }

    function addField(definition: Pick<FieldDef, 'kind' | 'isIdentifier'>): void {
        const labelError = validateLabel(label, 'Enter a name for the field.');

        if (labelError) return setError(labelError.message);

        const key = `custom-${cipher.createUuid()}`;
        const field: FieldDef = { key, label, required: false, role: 'none', ...definition };

        editDraft((draft) => ({ ...draft, customFields: [...draft.customFields, field] }));
        changeText(null);
    }

    /** Returns false after setting `error` if saving would drop a typed label. */
    function validateIsEmpty(): boolean {
        if (label !== '') setError('Tap Add field to keep this field, or Cancel to leave it out.');

        return label === '';
    }

    return { text, error, changeText, addField, validateIsEmpty };
}
