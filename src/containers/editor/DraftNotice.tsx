import { useState } from 'react';

import { PageEditIcon } from '../../assets/icons';
import { ConfirmDialog } from '../../components/molecules/MessageDialog';
import { Notice } from '../../components/molecules/Notice';
import { discardDraft, useDraftStore } from '../../store/draft/draftStore';
import { describeDraft } from './describeDraft';

export function DraftNotice({ onResume }: { onResume(): void }) {
    const description = useDraftStore(({ draft }) => (draft?.hasChanges ? describeDraft(draft) : null));
    const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

    if (!description) return null;

    return (
        <>
            <Notice
                icon={PageEditIcon}
                tone="accent"
                title="Pick up where you left off"
                message={description}
                actions={[
                    { label: 'Continue', onPress: onResume },
                    { label: 'Discard', onPress: () => setIsConfirmingDiscard(true) },
                ]}
            />
            {isConfirmingDiscard && (
                <ConfirmDialog
                    title="Discard this draft?"
                    message="What you typed and the pages you added won’t be saved."
                    confirmLabel="Discard"
                    isDestructive
                    onConfirm={() => {
                        setIsConfirmingDiscard(false);
                        discardDraft();
                    }}
                    onCancel={() => setIsConfirmingDiscard(false)}
                />
            )}
        </>
    );
}
