import { useState } from 'react';

import { SparksIcon, UserIcon, WarningCircleIcon } from '../../../assets/icons';
import { Notice } from '../../../components/molecules/Notice';
import { getCountryName } from '../../../domain/countries';
import type { Draft } from '../../../domain/draft';
import { formatCount } from '../../../domain/labels';
import { isUnnamedSelf } from '../../../domain/people';
import type { CombinedScans } from '../../../recognition/combineScans';
import { findMatchingPerson } from '../../../recognition/matchPerson';
import { chooseDraftTemplate } from '../../../store/draft/draftRecognition';
import { editDraft } from '../../../store/draft/draftStore';
import { usePeople, useReadOnlyPersonIds } from '../../../store/people';
import { useOperationContext } from '../../../store/session';
import { getTemplate } from '../../../templates/lookup';
import type { Substep } from '../steps/StepLayout';
import type { ResolvedDraft } from '../useResolvedDraft';

interface ScanNoticesProps {
    draft: Draft;
    resolved: ResolvedDraft;
    scans: CombinedScans;
    onSubstepChange(substep: Substep): void;
}

function ScanSummary({ draft, resolved, scans }: ScanNoticesProps) {
    const filledFields = Object.values(resolved.scannedFields);
    const flaggedCount = filledFields.filter((field) => field?.reviewReason).length;
    const reviewText = flaggedCount > 0 ? ` ${flaggedCount} ${flaggedCount === 1 ? 'needs' : 'need'} a look.` : '';

    if (draft.scans.length > 0 && draft.mode !== 'edit' && Object.keys(scans.fields).length === 0) {
        return (
            <Notice
                icon={WarningCircleIcon}
                tone="warning"
                message="Couldn’t read this page — enter details manually"
            />
        );
    }

    if (filledFields.length === 0) return null;

    return (
        <Notice
            icon={SparksIcon}
            message={`${formatCount(filledFields.length, 'field')} filled from your scan.${reviewText}`}
        />
    );
}

function TemplateMismatch({ scans: { mismatchedDocument } }: ScanNoticesProps) {
    const context = useOperationContext();
    const [isDismissed, setIsDismissed] = useState(false);

    if (!mismatchedDocument || isDismissed) return null;

    const { templateId, country } = mismatchedDocument;
    const name = [getTemplate(templateId).name, ...(country ? [getCountryName(country)] : [])].join(', ');

    return (
        <Notice
            icon={WarningCircleIcon}
            tone="warning"
            title="This looks like another document"
            message={`The scan shows: ${name}.`}
            actions={[{ label: 'Switch to it', onPress: () => chooseDraftTemplate(context, mismatchedDocument) }]}
            onDismiss={() => setIsDismissed(true)}
        />
    );
}

function PersonMismatch({ resolved: { person }, scans, onSubstepChange }: ScanNoticesProps) {
    const people = usePeople();
    const readOnlyPersonIds = useReadOnlyPersonIds();
    const [isDismissed, setIsDismissed] = useState(false);
    const scannedName = scans.fields.holderName;

    if (!scannedName || isDismissed || findMatchingPerson(scannedName.value, [person])) return null;

    const match = findMatchingPerson(scannedName.value, people);

    if (!match && (isUnnamedSelf(person) || scannedName.reviewReason)) return null;

    const action =
        match && !readOnlyPersonIds.has(match.id)
            ? {
                  label: `Save for ${match.name}`,
                  onPress: () => editDraft((draft) => ({ ...draft, personId: match.id })),
              }
            : { label: 'Choose a person', onPress: () => onSubstepChange('person') };

    return (
        <Notice
            icon={UserIcon}
            tone="warning"
            title="Is this someone else’s?"
            message={`The name on the scan is ${scannedName.value}.`}
            actions={[action]}
            onDismiss={() => setIsDismissed(true)}
        />
    );
}

export function ScanNotices(props: ScanNoticesProps) {
    return (
        <>
            <TemplateMismatch {...props} />
            <PersonMismatch {...props} />
            <ScanSummary {...props} />
        </>
    );
}
