import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { RefreshDoubleIcon } from '../../../assets/icons';
import { ActionButton } from '../../../components/atoms/ActionButton';
import { Flag } from '../../../components/atoms/Flag';
import { Notice } from '../../../components/molecules/Notice';
import { SelectField } from '../../../components/molecules/SelectField';
import { TextField } from '../../../components/molecules/TextField';
import { getCountryName } from '../../../domain/countries';
import { getDeviceDateOrder } from '../../../domain/dateFormat';
import { parseDocumentForm, TITLE_KEY } from '../../../domain/documentValidation';
import type { Person } from '../../../domain/records';
import type { DraftDetails } from '../../../operations/draftStorage';
import type { CombinedScans } from '../../../recognition/combineScans';
import { useDocument } from '../../../store/documents';
import { editDraft } from '../../../store/draft/draftStore';
import { CUSTOM_TEMPLATE_ID } from '../../../templates/lookup';
import { type Detour, StepLayout, type StepProps } from '../steps/StepLayout';
import { usePageProgress } from '../usePageProgress';
import { useResolvedDraft } from '../useResolvedDraft';
import { CustomFieldComposer } from './CustomFieldComposer';
import { DraftField } from './DraftField';
import { DraftSubject } from './DraftSubject';
import { PageEditor } from './PageEditor';
import { RemindersRow } from './RemindersRow';
import { ScanNotices } from './ScanNotices';
import { useFieldFocus } from './useFieldFocus';

interface ReviewStepProps extends StepProps {
    scans: CombinedScans;
    person: Person;
    isSaving: boolean;
    onDetour(detour: Detour): void;
    onSave(details: DraftDetails): void;
}

export function ReviewStep({ scans, person, isSaving, onDetour, onSave, ...stepProps }: ReviewStepProps) {
    const { draft } = stepProps;
    const resolved = useResolvedDraft(draft, scans, person);
    const { templateId, template, fields, country, hasExpiry, reminderOffsets } = resolved;
    const progress = usePageProgress(draft);
    const oldDocument = useDocument(draft.mode === 'renew' && draft.replacesId ? draft.replacesId : undefined);
    const [dateOrder] = useState(getDeviceDateOrder);
    const [hasSubmitted, setHasSubmitted] = useState(false);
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
                <DraftSubject resolved={resolved} onDetour={onDetour} />
                {oldDocument && (
                    <Notice
                        icon={RefreshDoubleIcon}
                        message="Scan the new document, or enter its number and expiry date. The old one moves to the renewal history."
                    />
                )}
                <PageEditor pages={draft.pages} progress={progress} onOpenCamera={() => onDetour('camera')} />
                {!progress && <ScanNotices draft={draft} resolved={resolved} scans={scans} onDetour={onDetour} />}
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
                        onPress={() => onDetour('country')}
                    />
                )}
                {!isTitleFirst && titleField}
                <CustomFieldComposer fieldCount={draft.customFields.length} />
                {hasExpiry && <RemindersRow offsets={reminderOffsets} />}
            </View>
        </StepLayout>
    );
}

const styles = StyleSheet.create({
    form: { gap: 16 },
});
