import { useState } from 'react';

import { KeyIcon, TrashIcon, WarningCircleIcon, WarningTriangleIcon } from '../../assets/icons';
import { ActionButton } from '../../components/atoms/ActionButton';
import { EmptyState } from '../../components/molecules/EmptyState';
import { ConfirmDialog } from '../../components/molecules/MessageDialog';
import { Notice } from '../../components/molecules/Notice';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import { useServices } from '../../services/useServices';
import { EraseError } from '../../storage/eraseStorage';
import { MissingKeyError } from '../../storage/openStorage';
import { AUTHENTICATION_FAILURE_MESSAGES } from '../../store/authenticationMessages';
import { authenticateOwner } from '../../store/lock';

const MISSING_KEY_STATE = {
    icon: KeyIcon,
    title: 'Can’t open your documents',
    message:
        'The key that decrypts them is missing from this phone. Nothing has been changed. If a restart doesn’t help, restore a backup or start again.',
};

const OPEN_FAILURE_STATE = {
    icon: WarningTriangleIcon,
    title: 'Validay couldn’t start',
    message: 'Nothing has been changed. Check that your phone has free storage, restart it and try again.',
};

const ERASE_FAILURE_STATE = {
    icon: TrashIcon,
    title: 'Deleting didn’t finish',
    message: 'Some data may still be on this phone. Validay finishes deleting it before it opens again.',
};

const CONFIRMATIONS = {
    erase: {
        title: 'Erase and start again?',
        message: 'Every document on this phone is deleted. Backups and cloud copies stay. This can’t be undone.',
        confirmLabel: 'Erase',
    },
    restore: {
        title: 'Erase, then restore?',
        message:
            'Every document on this phone is deleted first, and this can’t be undone. You’ll need your backup file and its recovery key.',
        confirmLabel: 'Erase and restore',
    },
};

interface RecoveryContainerProps {
    /** Why storage failed to open. */
    error: unknown;
    onRetry(): void;
    onErase(options: { isRestoreRequested: boolean }): Promise<void>;
}

/** Renders outside the lock gate, so it shows no stored value. */
export function RecoveryContainer({ error, onRetry, onErase }: RecoveryContainerProps) {
    const services = useServices();
    const [action, setAction] = useState<keyof typeof CONFIRMATIONS | null>(null);
    const [failureMessage, setFailureMessage] = useState<string | null>(null);
    const retryButton = <ActionButton label="Try again" onPress={onRetry} />;

    // The lock setting is in the unreadable database, so the lock counts as on whenever the device has a passcode.
    async function confirmErase() {
        setAction(null);
        setFailureMessage(null);

        const result = await authenticateOwner(services, 'Erase Validay’s data');

        if (result === 'cancelled') return;
        if (result === 'lockedOut' || result === 'failed')
            return setFailureMessage(AUTHENTICATION_FAILURE_MESSAGES[result]);

        await onErase({ isRestoreRequested: action === 'restore' }).catch(() =>
            setFailureMessage('Nothing was erased. Free up some storage on your phone, then try again.')
        );
    }

    if (error instanceof EraseError) {
        return (
            <ScreenLayout footer={retryButton}>
                <EmptyState tone="danger" {...ERASE_FAILURE_STATE} />
            </ScreenLayout>
        );
    }

    const footer = (
        <>
            {retryButton}
            <ActionButton label="Restore from a backup" variant="text" onPress={() => setAction('restore')} />
            <ActionButton label="Erase and start again" variant="dangerText" onPress={() => setAction('erase')} />
        </>
    );

    return (
        <ScreenLayout footer={footer}>
            {failureMessage && <Notice icon={WarningCircleIcon} tone="danger" message={failureMessage} />}
            <EmptyState
                tone="warning"
                {...(error instanceof MissingKeyError ? MISSING_KEY_STATE : OPEN_FAILURE_STATE)}
            />
            {action && (
                <ConfirmDialog
                    {...CONFIRMATIONS[action]}
                    isDestructive
                    onConfirm={confirmErase}
                    onCancel={() => setAction(null)}
                />
            )}
        </ScreenLayout>
    );
}
