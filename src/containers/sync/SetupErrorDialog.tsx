import { ActionButton } from '../../components/atoms/ActionButton';
import { MessageDialog } from '../../components/molecules/MessageDialog';
import { getUserMessage } from '../../domain/errors';
import type { SyncAccount } from '../../services/syncStore';
import { getSyncErrorCode } from '../../sync/syncErrors';
import { getErrorText } from './syncLabels';

interface SetupErrorDialogProps {
    error: unknown;
    provider: SyncAccount['provider'];
    onClose(): void;
}

export function SetupErrorDialog({ error, provider, onClose }: SetupErrorDialogProps) {
    const code = getSyncErrorCode(error);
    const { title, message } = getErrorText(code, provider);
    const isAddressSuspect = provider === 'webdav' && (code === 'offline' || code === 'unavailable');

    function getMessage(): string {
        if (isAddressSuspect) return 'Check your connection, and that this is the server’s WebDAV address.';

        return code === 'unexpected' ? getUserMessage(error, message) : message;
    }

    return (
        <MessageDialog title={title} message={getMessage()} onDismiss={onClose}>
            <ActionButton label="OK" onPress={onClose} />
        </MessageDialog>
    );
}
