import { StyleSheet, View } from 'react-native';

import { CloudCheckIcon, CloudSyncIcon, CloudXmarkIcon, HourglassIcon, WifiOffIcon } from '../../assets/icons';
import { AppText } from '../../components/atoms/AppText';
import { Card, Divider } from '../../components/atoms/Card';
import type { IconSource } from '../../components/atoms/Icon';
import { IconBadge } from '../../components/atoms/IconBadge';
import { ProgressBar } from '../../components/atoms/ProgressBar';
import type { SyncAccount } from '../../services/syncStore';
import { useEntitlement } from '../../store/entitlement';
import { useIsSyncRunning, useSyncProgress, useSyncState } from '../../store/sync';
import { useToday } from '../../store/todayStore';
import type { Tone } from '../../theme/colors';
import { formatPendingChanges, formatSyncTime, getErrorText } from './syncLabels';

const PHASE_LABELS = { download: 'Receiving', upload: 'Sending' };

function Fact({ label, value }: { label: string; value: string }) {
    return (
        <View accessible style={styles.fact}>
            <AppText variant="hint">{label}</AppText>
            <AppText variant="smallLabel">{value}</AppText>
        </View>
    );
}

export function SyncStatusCard({ provider }: { provider: SyncAccount['provider'] }) {
    const { lastError, lastSyncAt, pendingChanges } = useSyncState();
    const { isPro } = useEntitlement();
    const isRunning = useIsSyncRunning();
    const progress = useSyncProgress();
    const today = useToday();

    function getStatus(): { icon: IconSource; tone: Tone; title: string; message: string } {
        if (!isPro) {
            const message = 'Sync is part of Validay Pro. Your documents stay on this phone and in your cloud.';

            return { icon: HourglassIcon, tone: 'warning', title: 'Sync is paused', message };
        }

        if (isRunning) {
            const message = progress
                ? `${PHASE_LABELS[progress.phase]} changes: ${progress.completedCount} of ${progress.totalCount}`
                : 'Checking for changes';

            return { icon: CloudSyncIcon, tone: 'accent', title: 'Syncing…', message };
        }

        if (lastError === 'offline')
            return { icon: WifiOffIcon, tone: 'neutral', ...getErrorText(lastError, provider) };
        if (lastError) return { icon: CloudXmarkIcon, tone: 'danger', ...getErrorText(lastError, provider) };

        if (pendingChanges > 0 || !lastSyncAt) {
            return { icon: CloudSyncIcon, tone: 'accent', title: 'Waiting to sync', message: 'It starts in a moment.' };
        }

        const message = 'Your cloud holds an encrypted copy of everything on this phone.';

        return { icon: CloudCheckIcon, tone: 'success', title: 'Up to date', message };
    }

    const { icon, tone, title, message } = getStatus();

    return (
        <Card>
            <View style={styles.status}>
                <IconBadge icon={icon} shape="disc" size={72} tone={tone} />
                <AppText variant="heading" role="heading" aria-live="polite" isCentered>
                    {title}
                </AppText>
                <AppText variant="hint" isCentered>
                    {message}
                </AppText>
                {progress && (
                    <ProgressBar label="Sync progress" fraction={progress.completedCount / progress.totalCount} />
                )}
            </View>
            <Divider />
            <View style={styles.facts}>
                <Fact
                    label="Last sync"
                    value={lastSyncAt ? formatSyncTime(lastSyncAt, today).replace(/^t/, 'T') : 'Not yet'}
                />
                <Fact
                    label="To send"
                    value={pendingChanges > 0 ? formatPendingChanges(pendingChanges) : 'Nothing waiting'}
                />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    status: { alignItems: 'center', gap: 8, padding: 20 },
    facts: { flexDirection: 'row', flexWrap: 'wrap', gap: 12, padding: 16 },
    fact: { flexGrow: 1, gap: 2, alignItems: 'center' },
});
