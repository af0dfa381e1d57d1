import { useMemo } from 'react';

import { getDocumentFields } from '../../domain/documentValidation';
import type { Draft } from '../../domain/draft';
import { isUnnamedSelf } from '../../domain/people';
import type { Person } from '../../domain/records';
import { getInitialReminderOffsets } from '../../domain/reminderOffsets';
import { type CombinedScans, combineScans } from '../../recognition/combineScans';
import { findMatchingPerson } from '../../recognition/matchPerson';
import { defaultOffsetsSetting } from '../../storage/settings/reminderSettings';
import { useSetting } from '../../store/settings';
import { useToday } from '../../store/todayStore';
import { CUSTOM_TEMPLATE_ID, getTemplate } from '../../templates/lookup';

/** What a renewal asks for first. */
const RENEWAL_ROLES = ['docNumber', 'expiryDate'];

export type ResolvedDraft = ReturnType<typeof useResolvedDraft>;

export function useCombinedScans({ mode, scans, templateId, country }: Draft): CombinedScans {
    const today = useToday();

    return useMemo(
        () => combineScans({ mode, scans, templateId, country }, today),
        [mode, scans, templateId, country, today]
    );
}

/** The chosen person, else the one whom the scan names, else the only person unless the scan contradicts their name. */
export function findDraftPerson({ personId }: Draft, { fields }: CombinedScans, people: Person[]): Person | undefined {
    if (personId) return people.find((person) => person.id === personId);

    const scannedName = fields.holderName?.value;
    const onlyPerson = people.length === 1 ? people[0] : undefined;

    if (!scannedName || (onlyPerson && isUnnamedSelf(onlyPerson))) return onlyPerson;

    return findMatchingPerson(scannedName, people) ?? undefined;
}

/**
 * Applies the defaults and the scans to `draft`. In rising precedence, a value comes from: the person's name, a doubtful
 * scan, the renewed document, a confident scan, the user.
 */
export function useResolvedDraft(draft: Draft, scans: CombinedScans, person: Person) {
    const defaultOffsets = useSetting(defaultOffsetsSetting);
    const templateId = draft.templateId ?? CUSTOM_TEMPLATE_ID;
    const template = getTemplate(templateId);
    const documentFields = getDocumentFields(template, draft.customFields);
    const leadingFields =
        draft.mode === 'renew' ? documentFields.filter(({ role }) => RENEWAL_ROLES.includes(role)) : [];
    const fields = [...new Set([...leadingFields, ...documentFields])];
    const values: Record<string, string> = {
        ...(isUnnamedSelf(person) ? {} : { holderName: person.name }),
        ...draft.inheritedValues,
        ...draft.typedValues,
    };
    /** The fields that currently show a scanned value. */
    const scannedFields: CombinedScans['fields'] = {};

    for (const { key } of fields) {
        const field = scans.fields[key];

        if (field && !(key in draft.typedValues) && !(field.reviewReason && key in draft.inheritedValues)) {
            scannedFields[key] = field;
            values[key] = field.value;
        }
    }

    return {
        person,
        templateId,
        template,
        fields,
        values,
        scannedFields,
        country: draft.country ?? scans.detectedCountry,
        title: draft.title ?? (templateId === CUSTOM_TEMPLATE_ID ? '' : template.name),
        hasExpiry: draft.hasExpiry ?? (template.expiryPolicy !== 'never' || 'expiryDate' in values),
        reminderOffsets: draft.reminderOffsets ?? getInitialReminderOffsets(template.docType, defaultOffsets),
    };
}
