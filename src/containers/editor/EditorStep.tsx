import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import type { Draft, DraftStep } from '../../domain/draft';
import type { DraftDetails } from '../../operations/draftStorage';
import { chooseDraftTemplate } from '../../store/draft/draftRecognition';
import { editDraft, updateDraft } from '../../store/draft/draftStore';
import { usePeople, useReadOnlyPersonIds } from '../../store/people';
import { useOperationContext } from '../../store/session';
import type { TemplateChoice } from '../../templates/templateSearch';
import { CameraStep } from '../capture/CameraStep';
import { CountryList } from '../common/CountryList';
import { ReviewStep } from './review/ReviewStep';
import { MethodStep } from './steps/MethodStep';
import { PersonStep } from './steps/PersonStep';
import { ReadingStep } from './steps/ReadingStep';
import type { Substep, StepProps } from './steps/StepLayout';
import { TemplateStep } from './steps/TemplateStep';
import { usePageProgress } from './usePageProgress';
import { findDraftPerson, useCombinedScans } from './useResolvedDraft';

interface EditorStepProps extends StepProps {
    substep: Substep | null;
    isCountryListOpen: boolean;
    isSaving: boolean;
    onToggleCountryList(isOpen: boolean): void;
    onSubstepChange(substep: Substep | null): void;
    onSave(details: DraftDetails): void;
    onAddPerson(): void;
    onUpgrade(reason: 'addPerson' | 'readOnly'): void;
}

/** Renders the draft's step. Before the review, it asks for the template or the person if the scans did not tell. */
export function EditorStep({ draft, substep, onSubstepChange, onBack, onClose, ...props }: EditorStepProps) {
    const context = useOperationContext();
    const scans = useCombinedScans(draft);
    const progress = usePageProgress(draft);
    const readOnlyPersonIds = useReadOnlyPersonIds();
    const draftPerson = findDraftPerson(draft, scans, usePeople());
    const person = draftPerson && !readOnlyPersonIds.has(draftPerson.id) ? draftPerson : undefined;
    const { templateId } = draft;
    const stepProps = { draft, onBack, onClose };
    const step = substep ?? draft.step;

    function completeStep(nextStep: DraftStep, changes: Partial<Draft> = {}) {
        const applyChange = substep === null || substep === 'camera' ? updateDraft : editDraft;

        applyChange((current) => ({ ...current, ...changes, step: current.step === 'review' ? 'review' : nextStep }));
        onSubstepChange(null);
    }

    function selectTemplate(choice: TemplateChoice) {
        chooseDraftTemplate(context, choice);
        completeStep('method');
    }

    if (step === 'camera') return <CameraStep {...stepProps} scans={scans} onDone={() => completeStep('review')} />;
    if (step === 'method') return <MethodStep {...stepProps} onSelect={completeStep} />;

    if (step === 'country' && templateId) {
        return (
            <ScreenLayout header={{ title: 'Issuing country', onBack }} isScrollable={false}>
                <CountryList onSelect={(country) => selectTemplate({ templateId, country })} />
            </ScreenLayout>
        );
    }

    if (step === 'review' && progress && (!templateId || !person)) {
        return <ReadingStep {...stepProps} progress={progress} />;
    }

    if (step === 'template' || (step === 'review' && !templateId)) {
        return (
            <TemplateStep
                {...stepProps}
                isCountryListOpen={props.isCountryListOpen}
                onToggleCountryList={props.onToggleCountryList}
                onSelect={selectTemplate}
            />
        );
    }

    if (step === 'person' || !person) {
        return (
            <PersonStep
                {...stepProps}
                initialPersonId={person?.id}
                scannedName={scans.fields.holderName?.value}
                onSelect={(personId) => completeStep('template', { personId })}
                onAddPerson={props.onAddPerson}
                onUpgrade={props.onUpgrade}
            />
        );
    }

    return (
        <ReviewStep
            {...stepProps}
            scans={scans}
            person={person}
            isSaving={props.isSaving}
            onSubstepChange={onSubstepChange}
            onSave={props.onSave}
        />
    );
}
