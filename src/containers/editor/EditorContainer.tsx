import { useEffect, useState } from 'react';

import { PageEditIcon, WarningTriangleIcon } from '../../assets/icons';
import { ActionButton } from '../../components/atoms/ActionButton';
import { LoadingView } from '../../components/atoms/LoadingView';
import { EmptyState } from '../../components/molecules/EmptyState';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import { type Draft, type DraftRequest, isDraftOfRequest } from '../../domain/draft';
import { getUserMessage } from '../../domain/errors';
import { useStartDraft } from '../../store/draft/draftSession';
import { getDraft, useDraftStore } from '../../store/draft/draftStore';
import { describeDraft } from './describeDraft';
import { EditorFlow, type EditorNavigation } from './EditorFlow';

interface EditorContainerProps extends EditorNavigation {
    /** Null continues the current draft. */
    request: DraftRequest | null;
}

/** Starts the requested draft, after asking if that would replace an unfinished one. */
function DraftStarter({ request, ...navigation }: EditorContainerProps) {
    const [unfinishedDraft] = useState(() => (getDraft()?.hasChanges ? getDraft() : null));
    const [resumedDraft, setResumedDraft] = useState<Draft | null>(
        unfinishedDraft && (!request || isDraftOfRequest(unfinishedDraft, request)) ? unfinishedDraft : null
    );
    const { mutate: startDraft, data: startedDraft, error, isIdle } = useStartDraft();
    const draft = resumedDraft ?? startedDraft;
    const header = { title: 'Unfinished document', onClose: navigation.onClose };

    useEffect(() => {
        if (!unfinishedDraft && isIdle) startDraft(request ?? { mode: 'add' });
    }, [isIdle, request, startDraft, unfinishedDraft]);

    if (draft) return <EditorFlow initialDraft={draft} {...navigation} />;

    if (error) {
        return (
            <ScreenLayout header={{ ...header, title: 'Document' }}>
                <EmptyState
                    icon={WarningTriangleIcon}
                    tone="danger"
                    title="Couldn’t open this document"
                    message={getUserMessage(error)}
                >
                    <ActionButton label="Go back" onPress={navigation.onClose} />
                </EmptyState>
            </ScreenLayout>
        );
    }

    if (!unfinishedDraft || !request || !isIdle) return <LoadingView />;

    return (
        <ScreenLayout header={header}>
            <EmptyState icon={PageEditIcon} title="Finish your draft first?" message={describeDraft(unfinishedDraft)}>
                <ActionButton label="Continue the draft" onPress={() => setResumedDraft(unfinishedDraft)} />
                <ActionButton label="Discard it and go on" variant="dangerText" onPress={() => startDraft(request)} />
            </EmptyState>
        </ScreenLayout>
    );
}

export function EditorContainer(props: EditorContainerProps) {
    const isRestored = useDraftStore((state) => state.isRestored);

    return isRestored ? <DraftStarter {...props} /> : <LoadingView />;
}
