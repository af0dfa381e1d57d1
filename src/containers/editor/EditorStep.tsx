import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import type { Draft, DraftStep } from '../../domain/draft';
import type { DraftDetails } from '../../operations/draftStorage';
import { chooseDraftTemplate } from '../../store/draft/draftRecognition';
import { editDraft, updateDraft } from '../../store/draft/draftStore';
import { usePeople, useReadOnlyPersonIds } from '../../store/people';
import { useOperationContext } from '../../store/session';
import type { TemplateChoice } from '../../templates/templateSearch';
import { CameraStep } from '../capture/CameraStep';
import { CountryList } from '../shared/CountryList';
import { ReviewStep } from './review/ReviewStep';
import { MethodStep } from './steps/MethodStep';
import { PersonStep } from './steps/PersonStep';
import { ReadingStep } from './steps/ReadingStep';
import type { Detour, StepProps } from './steps/StepLayout';
import { TemplateStep } from './steps/TemplateStep';
import { usePageProgress } from './usePageProgress';
import { findDraftPerson, useCombinedScans } from './useResolvedDraft';

interface EditorStepProps extends StepProps {
    detour: Detour | null;
    isSaving: boolean;
    onDetour(detour: Detour | null): void;
    onSave(details: DraftDetails): void;
    onAddPerson(): void;
    onUpgrade(reason: 'addPerson' | 'readOnly'): void;
}

/** Renders the draft's step. Before the review, it asks for the template or the person if the scans did not tell. */
export function EditorStep({ draft, detour, onDetour, onBack, onClose, ...props }: EditorStepProps) {
    const context = useOperationContext();
    const scans = useCombinedScans(draft);
    const progress = usePageProgress(draft);
    const readOnlyPersonIds = useReadOnlyPersonIds();
    const draftPerson = findDraftPerson(draft, scans, usePeople());
    const person = draftPerson && !readOnlyPersonIds.has(draftPerson.id) ? draftPerson : undefined;
    const { templateId } = draft;
    const stepProps = { draft, onBack, onClose };
    const step = detour ?? draft.step;

    function completeStep(nextStep: DraftStep, changes: Partial<Draft> = {}) {
        const applyChange = detour === null || detour === 'camera' ? updateDraft : editDraft;

        applyChange((current) => ({ ...current, ...changes, step: current.step === 'review' ? 'review' : nextStep }));
        onDetour(null);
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
        return <TemplateStep {...stepProps} onSelect={selectTemplate} />;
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
            onDetour={onDetour}
            onSave={props.onSave}
        />
    );
}
