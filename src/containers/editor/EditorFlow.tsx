import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import { ActionButton } from '../../components/atoms/ActionButton';
import { MessageDialog } from '../../components/molecules/MessageDialog';
import { type Draft, getPreviousStep } from '../../domain/draft';
import { useSaveDraft } from '../../store/draft/draftSession';
import { discardDraft, updateDraft, useDraftStore } from '../../store/draft/draftStore';
import { useRequestReminderPermission } from '../../store/reminders';
import { showSuccess } from '../../store/snackbarStore';
import { useBackInterceptor } from '../common/useBackInterceptor';
import { EditorStep } from './EditorStep';
import type { Substep } from './steps/StepLayout';

const SUCCESS_MESSAGES = {
    add: 'Document saved',
    scan: 'Document saved',
    edit: 'Changes saved',
    renew: 'Renewal saved',
};

export interface EditorNavigation {
    onClose(): void;
    onSaved(documentId: string): void;
    onAddPerson(): void;
    onUpgrade(reason: 'addPerson' | 'readOnly'): void;
}

/** Owns going back, leaving and saving. It leaves the screen once its draft is gone from the store. */
export function EditorFlow({ initialDraft, ...navigation }: EditorNavigation & { initialDraft: Draft }) {
    const storedDraft = useDraftStore(({ draft }) => (draft?.documentId === initialDraft.documentId ? draft : null));
    // The last draft stays on screen between its removal from the store and the navigation.
    const [draft, setDraft] = useState(initialDraft);
    const [substep, setSubstep] = useState<Substep | null>(null);
    const [isCountryListOpen, setIsCountryListOpen] = useState(false);
    const [leaveState, setLeaveState] = useState<'staying' | 'confirming' | 'leaving'>('staying');
    const isFocused = useIsFocused();
    const save = useSaveDraft();
    const requestReminderPermission = useRequestReminderPermission();
    const isOpen = (storedDraft !== null || save.isPending) && leaveState !== 'leaving';
    const previousStep = getPreviousStep(draft);

    if (storedDraft && storedDraft !== draft) setDraft(storedDraft);

    function requestClose() {
        if (save.isPending) return;

        Keyboard.dismiss();
        if (draft.hasChanges) setLeaveState('confirming');
        else discardDraft();
    }

    function goBack() {
        if (isCountryListOpen) setIsCountryListOpen(false);
        else if (substep) setSubstep(null);
        else if (previousStep) updateDraft((currentDraft) => ({ ...currentDraft, step: previousStep }));
        else requestClose();
    }

    const leaveScreen = useEffectEvent(() => {
        if (!save.data) return navigation.onClose();

        navigation.onSaved(save.data.id);
        showSuccess(SUCCESS_MESSAGES[draft.mode]);
        requestReminderPermission.mutate();
    });

    useBackInterceptor(goBack, isOpen && isFocused);

    useEffect(() => {
        if (!isOpen && isFocused) leaveScreen();
    }, [isOpen, isFocused]);

    return (
        <>
            <EditorStep
                draft={draft}
                substep={substep}
                isCountryListOpen={isCountryListOpen}
                isSaving={save.isPending}
                onToggleCountryList={setIsCountryListOpen}
                onSubstepChange={setSubstep}
                onBack={substep || previousStep ? goBack : undefined}
                onClose={requestClose}
                onSave={(details) => save.mutate({ draft, details })}
                onAddPerson={navigation.onAddPerson}
                onUpgrade={navigation.onUpgrade}
            />
            {leaveState === 'confirming' && (
                <MessageDialog
                    title="Leave without saving?"
                    message="A draft waits for you on Radar, encrypted like your documents."
                    onDismiss={() => setLeaveState('staying')}
                >
                    <ActionButton label="Keep editing" onPress={() => setLeaveState('staying')} />
                    <ActionButton label="Keep as draft" variant="text" onPress={() => setLeaveState('leaving')} />
                    <ActionButton label="Discard" variant="dangerText" onPress={discardDraft} />
                </MessageDialog>
            )}
        </>
    );
}
