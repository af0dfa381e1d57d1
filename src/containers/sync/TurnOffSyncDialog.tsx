import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { ActionButton } from '../../components/atoms/ActionButton';
import { ConfirmDialog, MessageDialog } from '../../components/molecules/MessageDialog';
import { showError } from '../../store/errorStore';
import { showSuccess } from '../../store/snackbarStore';
import { useDisconnectSync, useWipeCloud } from '../../store/sync';
import { useAuthorize } from '../../store/useAuthorize';

export function TurnOffSyncDialog({ onClose }: { onClose(): void }) {
    const [isConfirmingWipe, setIsConfirmingWipe] = useState(false);
    const authorize = useAuthorize();
    const disconnect = useDisconnectSync();
    const { wipeCloud } = useWipeCloud();
    const wipe = useMutation({
        async mutationFn() {
            if (!(await authorize('Erase your cloud copy'))) return;
            await wipeCloud();
            showSuccess('Cloud copy erased');
        },
        onError: (error) => showError(error, 'Couldn’t erase the cloud copy'),
        onSettled: onClose,
    });

    if (isConfirmingWipe) {
        return (
            <ConfirmDialog
                title="Erase the cloud copy?"
                message="Sync stops on all your devices. Each keeps the documents that it already has."
                confirmLabel="Erase cloud copy"
                isDestructive
                isBusy={wipe.isPending}
                onConfirm={wipe.mutate}
                onCancel={onClose}
            />
        );
    }

    return (
        <MessageDialog
            title="Turn off sync?"
            message="Your documents stay on this phone, and your other devices keep syncing."
            onDismiss={onClose}
        >
            <ActionButton
                label="Turn off"
                isBusy={disconnect.isPending}
                onPress={() => disconnect.mutate(undefined, { onSettled: onClose })}
            />
            <ActionButton
                label="Turn off and erase cloud copy"
                variant="dangerText"
                onPress={() => setIsConfirmingWipe(true)}
            />
            <ActionButton label="Cancel" variant="text" onPress={onClose} />
        </MessageDialog>
    );
}
