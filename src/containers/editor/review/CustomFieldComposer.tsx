import { type Ref, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { InfoCircleIcon, PlusIcon } from '../../../assets/icons';
import { ActionButton } from '../../../components/atoms/ActionButton';
import { Card } from '../../../components/atoms/Card';
import { ChoiceChip } from '../../../components/atoms/ChoiceChip';
import { Notice } from '../../../components/molecules/Notice';
import { TextField } from '../../../components/molecules/TextField';
import { MAX_CUSTOM_FIELD_COUNT } from '../../../domain/limits';
import type { FieldDef } from '../../../domain/template';
import type { CustomFieldInput } from './useCustomFieldInput';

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

interface ComposerProps {
    input: CustomFieldInput;
    inputRef?: Ref<TextInput>;
}

function ComposerCard({ input, inputRef }: ComposerProps) {
    const [fieldType, setFieldType] = useState(TEXT_TYPE);
    const addField = () => input.addField(fieldType.definition);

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
                ref={inputRef}
                label="Field name"
                placeholder="For example Issued by"
                autoFocus
                returnKeyType="done"
                value={input.text ?? ''}
                hint={fieldType.hint}
                error={input.error}
                onChangeText={input.changeText}
                onSubmitEditing={addField}
            />
            <View style={[styles.row, styles.buttons]}>
                <ActionButton label="Cancel" variant="text" onPress={() => input.changeText(null)} />
                <ActionButton label="Add field" variant="outlined" onPress={addField} />
            </View>
        </Card>
    );
}

export function CustomFieldComposer({ fieldCount, input, inputRef }: ComposerProps & { fieldCount: number }) {
    if (fieldCount >= MAX_CUSTOM_FIELD_COUNT) {
        const message = `A document can have up to ${MAX_CUSTOM_FIELD_COUNT} fields of your own.`;

        return <Notice icon={InfoCircleIcon} message={message} />;
    }

    if (input.text !== null) return <ComposerCard input={input} inputRef={inputRef} />;

    return <ActionButton label="Add a field" variant="outlined" icon={PlusIcon} onPress={() => input.changeText('')} />;
}

const styles = StyleSheet.create({
    card: { gap: 12, padding: 12 },
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    buttons: { justifyContent: 'flex-end' },
});
