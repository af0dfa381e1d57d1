import { StyleSheet, View } from 'react-native';

import { CalendarIcon, CheckIcon, TrashIcon, UndoIcon, WarningCircleIcon } from '../../../assets/icons';
import { ChoiceChip } from '../../../components/atoms/ChoiceChip';
import { Icon, type IconSource } from '../../../components/atoms/Icon';
import type { PlainInputProps } from '../../../components/atoms/PlainInput';
import { Notice } from '../../../components/molecules/Notice';
import { SwitchRow } from '../../../components/molecules/SettingRow';
import { type FieldError, findDuplicateDocument } from '../../../domain/documentValidation';
import { type Draft, removeCustomField, setDraftTemplate, setDraftValues } from '../../../domain/draft';
import { formatOwnedTitle } from '../../../domain/labels';
import type { IdentityDocument } from '../../../domain/records';
import type { FieldDef } from '../../../domain/template';
import type { ReviewReason } from '../../../recognition/types';
import { useDocuments } from '../../../store/documents';
import { editDraft } from '../../../store/draft/draftStore';
import { getGenericTemplate, getTemplate } from '../../../templates/lookup';
import type { ResolvedDraft } from '../useResolvedDraft';
import { FieldInput } from './FieldInput';
import { PageCrop } from './PageCrop';

const REVIEW_MESSAGES: Record<ReviewReason, string> = {
    checkDigitFailed: 'A check digit doesn’t add up. Compare it with the page.',
    patternMismatch: 'This isn’t the usual form. Compare it with the page.',
    sourcesDisagree: 'The scan shows this in two different ways. Compare it with the page.',
    possiblyTruncated: 'This may be cut short. Compare it with the page.',
    ambiguousDate: 'The day and month could be swapped. Compare it with the page.',
    unconfirmed: 'Hard to read. Compare it with the page.',
};

interface DraftFieldProps {
    field: FieldDef;
    draft: Draft;
    resolved: ResolvedDraft;
    error: FieldError | undefined;
    /** The document that is being renewed. */
    oldDocument: IdentityDocument | undefined;
    inputProps: Pick<PlainInputProps, 'ref' | 'returnKeyType' | 'onSubmitEditing' | 'submitBehavior'>;
}

/** Fixes the shown values first, because the generic template may read the pages differently. Doubtful ones stay flagged. */
function switchToGenericTemplate({ template, values, scannedFields, country, title }: ResolvedDraft): void {
    const keptEntries = Object.entries(values).filter(
        ([key]) => key === 'docNumber' || !scannedFields[key]?.reviewReason
    );

    editDraft((draft) => {
        const fixedDraft = { ...setDraftValues(draft, Object.fromEntries(keptEntries)), title };

        return setDraftTemplate(fixedDraft, getGenericTemplate(template), country, template.fields);
    });
}

function FieldAction({ icon, label, onPress }: { icon: IconSource; label: string; onPress(): void }) {
    return (
        <View style={styles.action}>
            <ChoiceChip label={label} leading={<Icon source={icon} size={16} />} isSelected={false} onPress={onPress} />
        </View>
    );
}

function DuplicateWarning({ draft, resolved }: Pick<DraftFieldProps, 'draft' | 'resolved'>) {
    const { person, templateId, values } = resolved;
    const candidate = { ...draft, id: draft.documentId, personId: person.id, templateId };
    const duplicate = findDuplicateDocument(
        { ...candidate, docNumber: values.docNumber ?? '' },
        useDocuments(),
        getTemplate
    );

    if (!duplicate) return null;

    return (
        <Notice
            icon={WarningCircleIcon}
            tone="warning"
            message={`${formatOwnedTitle(person, duplicate.title)} already has this number. You can still save.`}
        />
    );
}

/** One field with its review flag, its error and the actions that resolve them. */
export function DraftField({ field, draft, resolved, error, oldDocument, inputProps }: DraftFieldProps) {
    const { key, role } = field;
    const value = resolved.values[key] ?? '';
    const scannedField = resolved.scannedFields[key];
    const reviewReason = scannedField?.reviewReason;
    const sourcePage = draft.pages.find((page) => page.id === scannedField?.pageId);
    const oldNumber = role === 'docNumber' && value === '' && oldDocument?.docNumber;
    const isExpiry = role === 'expiryDate';
    const setValue = (text: string) => editDraft((current) => setDraftValues(current, { [key]: text }));

    const footer = (
        <>
            {reviewReason && sourcePage && (
                <PageCrop page={sourcePage} frame={scannedField.frame} label={field.label} />
            )}
            {reviewReason && !error && (
                <FieldAction icon={CheckIcon} label="It’s correct" onPress={() => setValue(value)} />
            )}
            {oldNumber ? (
                <FieldAction icon={UndoIcon} label={`Keep ${oldNumber}`} onPress={() => setValue(oldNumber)} />
            ) : null}
            {error?.code === 'patternMismatch' && (
                <Notice
                    icon={WarningCircleIcon}
                    message="Is the number right as printed? The general form accepts any number and keeps your details."
                    actions={[{ label: 'Use the general form', onPress: () => switchToGenericTemplate(resolved) }]}
                />
            )}
            {role === 'docNumber' && <DuplicateWarning draft={draft} resolved={resolved} />}
            {draft.customFields.includes(field) && (
                <FieldAction
                    icon={TrashIcon}
                    label={`Remove ${field.label}`}
                    onPress={() => editDraft((current) => removeCustomField(current, key))}
                />
            )}
        </>
    );

    return (
        <View style={styles.field}>
            {(!isExpiry || resolved.hasExpiry) && (
                <FieldInput
                    {...inputProps}
                    field={field}
                    value={value}
                    warning={reviewReason && REVIEW_MESSAGES[reviewReason]}
                    error={error?.message}
                    footer={footer}
                    onChangeText={setValue}
                />
            )}
            {isExpiry && (resolved.template.expiryPolicy !== 'always' || draft.hasExpiry !== null) && (
                <SwitchRow
                    icon={CalendarIcon}
                    title="Does not expire"
                    isOn={!resolved.hasExpiry}
                    onChange={(isOn) => editDraft((current) => ({ ...current, hasExpiry: !isOn }))}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 4 },
    action: { flexDirection: 'row', marginTop: 4 },
});
