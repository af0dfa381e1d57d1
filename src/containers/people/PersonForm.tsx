import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { UserIcon } from '../../assets/icons';
import { ActionButton } from '../../components/atoms/ActionButton';
import { Avatar } from '../../components/atoms/Avatar';
import { ChoiceChip } from '../../components/atoms/ChoiceChip';
import { Icon } from '../../components/atoms/Icon';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import { Section } from '../../components/molecules/Section';
import { TextField } from '../../components/molecules/TextField';
import { RELATION_LABELS } from '../../domain/labels';
import { INITIAL_SELF, normalizePersonName, validatePersonName } from '../../domain/people';
import { RELATIONS } from '../../domain/records';
import type { PersonInput } from '../../operations/savePerson';
import { useSavePerson } from '../../store/people';
import { showSuccess } from '../../store/snackbarStore';
import { useColors } from '../../theme/theme';
import { DiscardGuard } from '../common/DiscardGuard';
import { ColorPicker } from './ColorPicker';

const AVATAR_SIZE = 88;
const SELECTABLE_RELATIONS = RELATIONS.filter((relation) => relation !== 'self');

interface PersonFormProps {
    initialInput: PersonInput;
    isNew: boolean;
    onClose(): void;
}

export function PersonForm({ initialInput, isNew, onClose }: PersonFormProps) {
    const colors = useColors();
    const savePerson = useSavePerson();
    const [name, setName] = useState(initialInput.name);
    const [relation, setRelation] = useState(initialInput.relation);
    const [color, setColor] = useState(initialInput.color);
    const [hasSubmitted, setHasSubmitted] = useState(false);
    const normalizedName = normalizePersonName(name);
    const nameError = validatePersonName(name);
    const hasDefaultName = initialInput.name === INITIAL_SELF.name;
    const isSaving = savePerson.isPending || savePerson.isSuccess;
    const isEdited = name !== initialInput.name || relation !== initialInput.relation || color !== initialInput.color;

    function submitForm() {
        setHasSubmitted(true);
        if (nameError || isSaving) return;

        savePerson.mutate(
            { id: initialInput.id, name, relation, color },
            {
                onSuccess(person) {
                    showSuccess(isNew ? `${person.name} added` : 'Changes saved');
                    onClose();
                },
            }
        );
    }

    return (
        <ScreenLayout
            header={{ title: isNew ? 'Add person' : 'Edit person', onClose }}
            footer={<ActionButton label="Save" isBusy={isSaving} onPress={submitForm} />}
        >
            <View style={styles.preview}>
                <Avatar person={{ name: normalizedName, color }} size={AVATAR_SIZE} />
                {!normalizedName && (
                    <View style={styles.placeholder}>
                        <Icon source={UserIcon} size={AVATAR_SIZE / 2} color={colors.onBrand} />
                    </View>
                )}
            </View>
            <TextField
                label="Name"
                hint="Use the name on the documents, so that scans find the right person."
                error={hasSubmitted || normalizedName ? nameError : null}
                value={name}
                autoFocus={isNew || hasDefaultName}
                selectTextOnFocus={hasDefaultName}
                autoCapitalize="words"
                returnKeyType="done"
                onChangeText={setName}
            />
            {relation !== 'self' && (
                <Section title="Relation">
                    <View role="radiogroup" aria-label="Relation" style={styles.relations}>
                        {SELECTABLE_RELATIONS.map((option) => (
                            <ChoiceChip
                                key={option}
                                role="radio"
                                label={RELATION_LABELS[option]}
                                isSelected={option === relation}
                                onPress={() => setRelation(option)}
                            />
                        ))}
                    </View>
                </Section>
            )}
            <Section title="Colour">
                <ColorPicker color={color} onChange={setColor} />
            </Section>
            <DiscardGuard isActive={isEdited && !isSaving} />
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    preview: { alignItems: 'center', justifyContent: 'center', paddingVertical: 8 },
    placeholder: { position: 'absolute' },
    relations: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
