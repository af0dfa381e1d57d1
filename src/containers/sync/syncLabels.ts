import { CloudIcon, GoogleDriveIcon, ServerIcon } from '../../assets/icons';
import type { IconSource } from '../../components/atoms/Icon';
import { getLocalDate } from '../../domain/calendarDate';
import { formatDate, formatTime } from '../../domain/dateFormat';
import { formatCount } from '../../domain/labels';
import type { Timestamp } from '../../domain/records';
import type { SyncAccount } from '../../services/syncStore';
import type { SyncErrorCode } from '../../storage/settings/syncSettings';
import { SYNC_ERROR_TEXTS } from '../../sync/syncErrors';

type Provider = SyncAccount['provider'];

export const PROVIDER_LABELS: Record<Provider, { name: string; hint: string; signInHelp: string; icon: IconSource }> = {
    icloud: {
        name: 'iCloud',
        hint: 'For your iPhones and iPads',
        signInHelp: 'Sign in to iCloud in your phone’s Settings and allow Validay to use it, then try again.',
        icon: CloudIcon,
    },
    googleDrive: {
        name: 'Google Drive',
        hint: 'For your Android devices',
        signInHelp: 'Choose a Google account and allow Validay to keep its own data in your Drive.',
        icon: GoogleDriveIcon,
    },
    webdav: {
        name: 'WebDAV server',
        hint: 'Nextcloud, a NAS and more. Works between iPhone and Android.',
        signInHelp: 'The server refused this username or password. Some servers need an app password.',
        icon: ServerIcon,
    },
};

export function getErrorText(code: SyncErrorCode, provider: Provider): { title: string; message: string } {
    const { title, message } = SYNC_ERROR_TEXTS[code];

    return { title, message: code === 'notSignedIn' ? PROVIDER_LABELS[provider].signInHelp : message };
}

/** `today at 09:00` or `9 Mar 2031 at 09:00` */
export function formatSyncTime(timestamp: Timestamp, today: string): string {
    const instant = new Date(timestamp);
    const date = getLocalDate(instant);

    return `${date === today ? 'today' : formatDate(date)} at ${formatTime(instant)}`;
}

export function formatPendingChanges(pendingChanges: number): string {
    return `${formatCount(pendingChanges, 'change')} waiting`;
}
