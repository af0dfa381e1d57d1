import { useState } from 'react';

import { CloudCheckIcon, CloudSyncIcon, CloudXmarkIcon, HourglassIcon } from '../../assets/icons';
import { AppText } from '../../components/atoms/AppText';
import { SettingRow, SwitchRow } from '../../components/molecules/SettingRow';
import { useEntitlement } from '../../store/entitlement';
import { useIsSyncRunning, useSyncState } from '../../store/sync';
import { useToday } from '../../store/todayStore';
import { SYNC_ERROR_TEXTS } from '../../sync/syncErrors';
import { useColors } from '../../theme/theme';
import { formatPendingChanges, formatSyncTime, PROVIDER_LABELS } from './syncLabels';
import { TurnOffSyncDialog } from './TurnOffSyncDialog';

function ErrorHint({ text }: { text: string }) {
    return (
        <AppText variant="hint" color={useColors().danger}>
            {text}
        </AppText>
    );
}

function StatusRow({ onOpen }: { onOpen(): void }) {
    const { lastError, lastSyncAt, pendingChanges } = useSyncState();
    const { isPro } = useEntitlement();
    const isRunning = useIsSyncRunning();
    const today = useToday();
    const pendingSuffix = pendingChanges > 0 ? ` · ${formatPendingChanges(pendingChanges)}` : '';

    function getStatus() {
        if (!isPro) return { icon: HourglassIcon, subtitle: `Paused without Pro${pendingSuffix}` };
        if (isRunning) return { icon: CloudSyncIcon, subtitle: 'Syncing…' };

        if (lastError) {
            const text = SYNC_ERROR_TEXTS[lastError].title + pendingSuffix;

            return { icon: CloudXmarkIcon, subtitle: lastError === 'offline' ? text : <ErrorHint text={text} /> };
        }

        const syncText = lastSyncAt ? `Synced ${formatSyncTime(lastSyncAt, today)}` : 'Not synced yet';

        return { icon: CloudCheckIcon, subtitle: syncText + pendingSuffix };
    }

    return <SettingRow title="Sync status" onPress={onOpen} {...getStatus()} />;
}

export function SyncRow({ onOpen, onUpgrade }: { onOpen(): void; onUpgrade(): void }) {
    const { enabled, connection, lastError } = useSyncState();
    const { isPro } = useEntitlement();
    const [isTurningOff, setIsTurningOff] = useState(false);

    function getSubtitle() {
        if (enabled && connection) return `Encrypted, in your ${PROVIDER_LABELS[connection.provider].name}`;
        if (lastError === 'notSignedIn') return <ErrorHint text="Not signed in to your cloud account" />;
        if (lastError) return <ErrorHint text={SYNC_ERROR_TEXTS[lastError].title} />;

        return `Encrypted, in your own cloud${isPro ? '' : ' · Pro'}`;
    }

    function toggleSync(isOn: boolean) {
        if (!isOn) setIsTurningOff(true);
        else if (isPro || connection) onOpen();
        else onUpgrade();
    }

    return (
        <>
            <SwitchRow
                icon={CloudSyncIcon}
                title="Sync"
                subtitle={getSubtitle()}
                isOn={enabled}
                onChange={toggleSync}
            />
            {enabled && <StatusRow onOpen={onOpen} />}
            {isTurningOff && <TurnOffSyncDialog onClose={() => setIsTurningOff(false)} />}
        </>
    );
}
