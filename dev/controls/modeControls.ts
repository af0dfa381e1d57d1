import { SYNC_STORE_MODES } from '../../test/fakeSyncStore';
import type { BrowserServices } from '../browser/createBrowserServices';
import { BILLING_MODES } from '../fakeBilling';
import { SHARING_MODES } from '../fakeSharing';

export interface ModeControl {
    label: string;
    options: readonly string[];
    getValue(): string;
    setValue(value: string): void;
}

function bindMode<Key extends string>(
    label: string,
    fake: Record<Key, string>,
    key: Key,
    options: readonly string[]
): ModeControl {
    return { label, options, getValue: () => fake[key], setValue: (value) => void (fake[key] = value) };
}

function bindFlag(label: string, getFlag: () => boolean, setFlag: (isSet: boolean) => void): ModeControl {
    return {
        label,
        options: ['no', 'yes'],
        getValue: () => (getFlag() ? 'yes' : 'no'),
        setValue: (value) => setFlag(value === 'yes'),
    };
}

export function listModeControls({
    reminders,
    billing,
    authenticator,
    sharing,
    networkStatus,
    syncProviders,
}: BrowserServices): ModeControl[] {
    return [
        bindMode('Notifications', reminders, 'currentPermission', ['undetermined', 'granted', 'denied']),
        bindFlag(
            'Android hibernation',
            () => reminders.isHibernating,
            (isSet) => (reminders.isHibernating = isSet)
        ),
        bindMode('Store', billing, 'mode', BILLING_MODES),
        bindFlag('Subscribed', () => billing.isSubscribed, billing.setSubscribed),
        bindMode('Device lock', authenticator, 'method', ['face', 'fingerprint', 'passcode', 'none']),
        bindMode('Unlock result', authenticator, 'result', ['success', 'cancelled', 'lockedOut', 'failed']),
        bindMode('Share sheet', sharing, 'mode', SHARING_MODES),
        bindFlag('Online', () => networkStatus.isConnected, networkStatus.setOnline),
        bindMode('Cloud', syncProviders.cloud, 'mode', SYNC_STORE_MODES),
    ];
}
