import { getErrorText } from './syncLabels';
import { WarningCircleIcon } from '../../assets/icons';
import { Notice } from '../../components/molecules/Notice';
import { getUserMessage } from '../../domain/errors';
import type { SyncAccount } from '../../services/syncStore';
import { getSyncErrorCode } from '../../sync/syncErrors';

export function SetupError({ error, provider }: { error: unknown; provider: SyncAccount['provider'] }) {
    const code = getSyncErrorCode(error);
    const { title, message } = getErrorText(code, provider);
    const isAddressSuspect = provider === 'webdav' && (code === 'offline' || code === 'unavailable');

    function getMessage(): string {
        if (isAddressSuspect) return 'Check your connection, and that this is the server’s WebDAV address.';

        return code === 'unexpected' ? getUserMessage(error, message) : message;
    }

    return <Notice icon={WarningCircleIcon} tone="danger" title={title} message={getMessage()} />;
}
