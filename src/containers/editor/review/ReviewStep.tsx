import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { RefreshDoubleIcon } from '../../../assets/icons';
import { ActionButton } from '../../../components/atoms/ActionButton';
import { Flag } from '../../../components/atoms/Flag';
import { Notice } from '../../../components/molecules/Notice';
import { SelectField } from '../../../components/molecules/SelectField';
import { TextField } from '../../../components/molecules/TextField';
import { useReminderOffsetsInput } from '../../../components/molecules/useReminderOffsetsInput';
import { getCountryName } from '../../../domain/countries';
import { getDeviceDateOrder } from '../../../domain/dateFormat';
import { parseDocumentForm, TITLE_KEY } from '../../../domain/documentValidation';
import type { Person } from '../../../domain/records';
import type { DraftDetails } from '../../../operations/draftStorage';
import type { CombinedScans } from '../../../recognition/combineScans';
import { useDocument } from '../../../store/documents';
import { editDraft } from '../../../store/draft/draftStore';
import { CUSTOM_TEMPLATE_ID } from '../../../templates/lookup';
import { type Substep, StepLayout, type StepProps } from '../steps/StepLayout';
import { usePageProgress } from '../usePageProgress';
import { useResolvedDraft } from '../useResolvedDraft';
import { CustomFieldComposer } from './CustomFieldComposer';
import { DraftField } from './DraftField';
import { DraftSubject } from './DraftSubject';
import { PageEditor } from './PageEditor';
import { RemindersRow } from './RemindersRow';
import { ScanNotices } from './ScanNotices';
import { useCustomFieldInput } from './useCustomFieldInput';
import { useFieldFocus } from './useFieldFocus';

/** The keys of the inputs that belong to no field. */
const CUSTOM_FIELD_KEY = 'customFieldLabel';
const REMINDER_KEY = 'reminderOffset';

interface ReviewStepProps extends StepProps {
    scans: CombinedScans;
    person: Person;
    isSaving: boolean;
    onSubstepChange(substep: Substep): void;
    onSave(details: DraftDetails): void;
}

export function ReviewStep({ scans, person, isSaving, onSubstepChange, onSave, ...stepProps }: ReviewStepProps) {
    const { draft } = stepProps;
    const resolved = useResolvedDraft(draft, scans, person);
    const { templateId, template, fields, country, hasExpiry } = resolved;
    const progress = usePageProgress(draft);
    const oldDocument = useDocument(draft.mode === 'renew' && draft.replacesId ? draft.replacesId : undefined);
    const [dateOrder] = useState(getDeviceDateOrder);
    const [hasSubmitted, setHasSubmitted] = useState(false);
    const customFieldInput = useCustomFieldInput();
    const offsetsInput = useReminderOffsetsInput(resolved.reminderOffsets, (reminderOffsets) =>
        editDraft((current) => ({ ...current, reminderOffsets }))
    );
    const oldExpiryDate = oldDocument?.expiryDate ?? null;
    const { title, values, errors } = parseDocumentForm({ ...resolved, dateOrder, oldExpiryDate });
    const shownErrors = hasSubmitted ? errors : {};
    // A custom document has no default title, so the form asks for it first.
    const isTitleFirst = templateId === CUSTOM_TEMPLATE_ID;
    const fieldKeys = fields
        .filter(({ kind, role }) => kind !== 'select' && (hasExpiry || role !== 'expiryDate'))
        .map(({ key }) => key);
    const inputKeys = isTitleFirst ? [TITLE_KEY, ...fieldKeys] : [...fieldKeys, TITLE_KEY];
    const { scrollRef, formRef, getInputProps, revealInput } = useFieldFocus(inputKeys);

    function submitForm() {
        setHasSubmitted(true);

        if (Object.keys(errors).length > 0) return revealInput(inputKeys.find((key) => key in errors));
        if (!customFieldInput.validateIsEmpty()) return revealInput(CUSTOM_FIELD_KEY);

        const reminderOffsets = hasExpiry ? offsetsInput.commitText() : resolved.reminderOffsets;

        if (!reminderOffsets) return revealInput(REMINDER_KEY);

        Keyboard.dismiss();
        onSave({ personId: person.id, templateId, country, title, values, reminderOffsets });
    }

    const titleField = (
        <TextField
            {...getInputProps(TITLE_KEY)}
            label="Title"
            placeholder="For example Sailing licence"
            value={resolved.title}
            error={shownErrors[TITLE_KEY]?.message}
            onChangeText={(text) => editDraft((current) => ({ ...current, title: text }))}
        />
    );

    return (
        <StepLayout
            {...stepProps}
            stepNumber={4}
            title={draft.mode === 'add' || draft.mode === 'scan' ? 'Check the details' : undefined}
            scrollRef={scrollRef}
            footer={
                <ActionButton
                    label={progress?.label ?? 'Save'}
                    isBusy={isSaving || progress !== null}
                    onPress={submitForm}
                />
            }
        >
            <View ref={formRef} collapsable={false} style={styles.form}>
                <DraftSubject resolved={resolved} onSubstepChange={onSubstepChange} />
                {oldDocument && (
                    <Notice
                        icon={RefreshDoubleIcon}
                        message="Scan the new document, or enter its number and expiry date. The old one moves to the renewal history."
                    />
                )}
                <PageEditor pages={draft.pages} progress={progress} onOpenCamera={() => onSubstepChange('camera')} />
                {!progress && (
                    <ScanNotices draft={draft} resolved={resolved} scans={scans} onSubstepChange={onSubstepChange} />
                )}
                {isTitleFirst && titleField}
                {fields.map((field) => (
                    <DraftField
                        key={field.key}
                        field={field}
                        draft={draft}
                        resolved={resolved}
                        error={shownErrors[field.key]}
                        oldDocument={oldDocument}
                        inputProps={getInputProps(field.key)}
                    />
                ))}
                {!template.country && (
                    <SelectField
                        label="Issuing country"
                        value={country ? getCountryName(country) : undefined}
                        leading={<Flag country={country} />}
                        onPress={() => onSubstepChange('country')}
                    />
                )}
                {!isTitleFirst && titleField}
                <CustomFieldComposer
                    fieldCount={draft.customFields.length}
                    input={customFieldInput}
                    inputRef={getInputProps(CUSTOM_FIELD_KEY).ref}
                />
                {hasExpiry && <RemindersRow input={offsetsInput} inputRef={getInputProps(REMINDER_KEY).ref} />}
            </View>
        </StepLayout>
    );
}

const styles = StyleSheet.create({
    form: { gap: 16 },
});
