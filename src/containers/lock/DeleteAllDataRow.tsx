import { useState } from 'react';

import { TrashIcon } from '../../assets/icons';
import { ConfirmDialog } from '../../components/molecules/MessageDialog';
import { SettingRow } from '../../components/molecules/SettingRow';
import { useEntitlement } from '../../store/entitlement';
import { showError } from '../../store/errorStore';
import { useSession } from '../../store/session';
import { useWipeCloud } from '../../store/sync';
import { useAuthorize } from '../../store/useAuthorize';

export function DeleteAllDataRow() {
    const { eraseAndRestart } = useSession();
    const { isSyncEnabled, wipeCloud } = useWipeCloud();
    const { isPro } = useEntitlement();
    const authorize = useAuthorize();
    const [dialog, setDialog] = useState<'confirmation' | 'cloudFailure' | null>(null);
    const [isBusy, setIsBusy] = useState(false);

    async function eraseDevice() {
        await eraseAndRestart().catch((error) => showError(error, 'Couldn’t delete your data'));

        return null;
    }

    // The cloud goes first, because the erase deletes the credentials that reach it.
    async function eraseCloudAndDevice() {
        if (!(await authorize('Delete all data'))) return null;

        return wipeCloud().then(eraseDevice, () => 'cloudFailure' as const);
    }

    /** `step` resolves to the dialog that follows it. */
    function runStep(step: () => Promise<typeof dialog>) {
        setIsBusy(true);

        void step().then((nextDialog) => {
            setDialog(nextDialog);
            setIsBusy(false);
        });
    }

    function cancelDialog() {
        if (!isBusy) setDialog(null);
    }

    const confirmationMessage = [
        `This deletes every document, person and reminder from this phone${isSyncEnabled ? ' and from your cloud' : ''}. It can’t be undone.`,
        'Backup files stay, and open only with your recovery key, which is deleted from this phone too.',
        isPro ? 'You keep Validay Pro.' : '',
    ];

    return (
        <>
            <SettingRow
                icon={TrashIcon}
                title="Delete all data"
                isDestructive
                onPress={() => setDialog('confirmation')}
            />
            {dialog === 'confirmation' && (
                <ConfirmDialog
                    title="Delete all data?"
                    message={confirmationMessage.join(' ').trim()}
                    confirmLabel="Delete everything"
                    isDestructive
                    isBusy={isBusy}
                    onConfirm={() => runStep(eraseCloudAndDevice)}
                    onCancel={cancelDialog}
                />
            )}
            {dialog === 'cloudFailure' && (
                <ConfirmDialog
                    title="Your cloud copy remains"
                    message="Validay couldn’t delete it: this phone may be offline or signed out. Wait and try again, or delete only what’s on this phone and leave the encrypted copy in your cloud."
                    confirmLabel="Delete from this phone"
                    cancelLabel="Wait"
                    isDestructive
                    isBusy={isBusy}
                    onConfirm={() => runStep(eraseDevice)}
                    onCancel={cancelDialog}
                />
            )}
        </>
    );
}
