import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { InfoCircleIcon, PlusIcon } from '../../../assets/icons';
import { ActionButton } from '../../../components/atoms/ActionButton';
import { Card } from '../../../components/atoms/Card';
import { ChoiceChip } from '../../../components/atoms/ChoiceChip';
import { Notice } from '../../../components/molecules/Notice';
import { TextField } from '../../../components/molecules/TextField';
import { validateLabel } from '../../../domain/documentValidation';
import { MAX_CUSTOM_FIELD_COUNT } from '../../../domain/limits';
import type { FieldDef } from '../../../domain/template';
import { useServices } from '../../../services/useServices';
import { editDraft } from '../../../store/draft/draftStore';

interface FieldType {
    name: string;
    hint?: string;
    definition: Pick<FieldDef, 'kind' | 'isIdentifier'>;
}

const TEXT_TYPE: FieldType = { name: 'Text', definition: { kind: 'text' } };
const FIELD_TYPES: FieldType[] = [
    TEXT_TYPE,
    { name: 'Date', definition: { kind: 'date' } },
    { name: 'ID number', hint: 'Hidden in a masked PDF.', definition: { kind: 'text', isIdentifier: true } },
];

function ComposerCard({ onClose }: { onClose(): void }) {
    const { cipher } = useServices();
    const [text, setText] = useState('');
    const [fieldType, setFieldType] = useState(TEXT_TYPE);
    const [error, setError] = useState<string>();

    function addField() {
        const label = text.trim();
        const labelError = validateLabel(label, 'Enter a name for the field.');

        if (labelError) return setError(labelError.message);

        const key = `custom-${cipher.createUuid()}`;
        const field: FieldDef = { key, label, required: false, role: 'none', ...fieldType.definition };

        editDraft((draft) => ({ ...draft, customFields: [...draft.customFields, field] }));
        onClose();
    }

    return (
        <Card style={styles.card}>
            <View style={styles.row}>
                {FIELD_TYPES.map((type) => (
                    <ChoiceChip
                        key={type.name}
                        role="radio"
                        label={type.name}
                        isSelected={type === fieldType}
                        onPress={() => setFieldType(type)}
                    />
                ))}
            </View>
            <TextField
                label="Field name"
                placeholder="For example Issued by"
                autoFocus
                returnKeyType="done"
                value={text}
                hint={fieldType.hint}
                error={error}
                onChangeText={setText}
                onSubmitEditing={addField}
            />
            <View style={[styles.row, styles.buttons]}>
                <ActionButton label="Cancel" variant="text" onPress={onClose} />
                <ActionButton label="Add field" variant="outlined" onPress={addField} />
            </View>
        </Card>
    );
}

export function CustomFieldComposer({ fieldCount }: { fieldCount: number }) {
    const [isOpen, setIsOpen] = useState(false);

    if (fieldCount >= MAX_CUSTOM_FIELD_COUNT) {
        const message = `A document can have up to ${MAX_CUSTOM_FIELD_COUNT} fields of your own.`;

        return <Notice icon={InfoCircleIcon} message={message} />;
    }

    if (isOpen) return <ComposerCard onClose={() => setIsOpen(false)} />;

    return <ActionButton label="Add a field" variant="outlined" icon={PlusIcon} onPress={() => setIsOpen(true)} />;
}

const styles = StyleSheet.create({
    card: { gap: 12, padding: 12 },
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    buttons: { justifyContent: 'flex-end' },
});
