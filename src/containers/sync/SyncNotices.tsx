import { useMemo } from 'react';

import { CloudXmarkIcon, UndoIcon } from '../../assets/icons';
import { Notice } from '../../components/molecules/Notice';
import { formatList } from '../../domain/labels';
import { findRenewalConflicts } from '../../domain/renewalConflicts';
import { restoredPersonIdsSetting, type SyncErrorCode, syncStateSetting } from '../../storage/settings/syncSettings';
import { useDocuments } from '../../store/documents';
import { useEntitlement } from '../../store/entitlement';
import { usePeople } from '../../store/people';
import { useSaveSetting, useSetting } from '../../store/settings';
import { RenewalConflictNotice } from './RenewalConflictNotice';
import { getErrorText } from './syncLabels';

/** A retry resolves these without the user, so only Settings shows them. */
const TRANSIENT_ERRORS: SyncErrorCode[] = ['offline', 'unavailable'];

function SyncErrorNotice({ onOpenSync }: { onOpenSync(): void }) {
    const { enabled, connection, lastError } = useSetting(syncStateSetting);
    const { isPro } = useEntitlement();

    if (!connection || !lastError || TRANSIENT_ERRORS.includes(lastError) || (enabled && !isPro)) return null;

    return (
        <Notice
            icon={CloudXmarkIcon}
            tone="urgent"
            {...getErrorText(lastError, connection.provider)}
            actions={[{ label: enabled ? 'Open sync' : 'Choose what to do', onPress: onOpenSync }]}
        />
    );
}

function RestoredPeopleNotice() {
    const restoredIds = useSetting(restoredPersonIdsSetting);
    const saveRestoredIds = useSaveSetting(restoredPersonIdsSetting);
    const names = usePeople().flatMap(({ id, name }) => (restoredIds.includes(id) ? [name] : []));

    if (names.length === 0) return null;

    return (
        <Notice
            icon={UndoIcon}
            tone="accent"
            title={`${formatList(names)} ${names.length === 1 ? 'is' : 'are'} back in People`}
            message="One device deleted them while another made changes for them."
            onDismiss={() => saveRestoredIds.mutate([])}
        />
    );
}

export function SyncNotices(props: { onOpenSync(): void; onOpenDocument(documentId: string): void }) {
    const documents = useDocuments();
    const conflicts = useMemo(() => findRenewalConflicts(documents), [documents]);

    return (
        <>
            <SyncErrorNotice onOpenSync={props.onOpenSync} />
            <RestoredPeopleNotice />
            {conflicts.map((successors) => (
                <RenewalConflictNotice
                    key={successors[0]?.replacesId}
                    successors={successors}
                    onOpenDocument={props.onOpenDocument}
                />
            ))}
        </>
    );
}
