import { useState } from 'react';
import { View } from 'react-native';

import { CloudXmarkIcon, RefreshDoubleIcon, SmartphoneDeviceIcon } from '../../assets/icons';
import { ActionButton } from '../../components/atoms/ActionButton';
import { ConfirmDialog } from '../../components/molecules/MessageDialog';
import { Notice } from '../../components/molecules/Notice';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import { SettingRow } from '../../components/molecules/SettingRow';
import type { SyncAccount } from '../../services/syncStore';
import { useEntitlement } from '../../store/entitlement';
import { getSyncScheduler, useIsSyncRunning, useSyncState } from '../../store/sync';
import { RecoveryKeyRow } from '../recoveryKey/RecoveryKeyRow';
import { PROVIDER_LABELS } from './syncLabels';
import { SyncStatusCard } from './SyncStatusCard';
import { TurnOffSyncDialog } from './TurnOffSyncDialog';

interface SyncStatusContainerProps {
    provider: SyncAccount['provider'];
    onBack(): void;
    onSetUp(): void;
    onUpgrade(): void;
}

export function SyncStatusContainer({ provider, onBack, onSetUp, onUpgrade }: SyncStatusContainerProps) {
    const { lastError } = useSyncState();
    const { isPro } = useEntitlement();
    const isRunning = useIsSyncRunning();
    const [dialog, setDialog] = useState<'turnOff' | 'repair' | null>(null);
    const { name, icon } = PROVIDER_LABELS[provider];

    function renderFooter() {
        if (!isPro) return <ActionButton label="Resume with Pro" onPress={onUpgrade} />;

        const remedy =
            (lastError === 'notSignedIn' && { label: 'Sign in again', onPress: onSetUp }) ||
            ((lastError === 'damaged' || lastError === 'wrongKey') && {
                label: 'Repair cloud copy',
                onPress: () => setDialog('repair'),
            });

        return (
            <>
                {remedy && <ActionButton {...remedy} isDisabled={isRunning} />}
                <ActionButton
                    label="Sync now"
                    variant={remedy ? 'text' : 'primary'}
                    icon={RefreshDoubleIcon}
                    isBusy={isRunning}
                    onPress={() => getSyncScheduler().requestRun()}
                />
            </>
        );
    }

    function repairStore() {
        setDialog(null);
        void getSyncScheduler().requestRun({ shouldDeleteRejected: true });
    }

    return (
        <ScreenLayout header={{ title: 'Sync', onBack }} footer={renderFooter()}>
            <SyncStatusCard provider={provider} />
            <View>
                <SettingRow icon={icon} title={name} subtitle="Change cloud or login" onPress={onSetUp} />
                <RecoveryKeyRow />
                <SettingRow
                    icon={CloudXmarkIcon}
                    title="Turn off sync"
                    isDestructive
                    onPress={() => setDialog('turnOff')}
                />
            </View>
            <Notice
                icon={SmartphoneDeviceIcon}
                title="Adding another device?"
                message={`Turn on sync there, choose ${name} and enter your recovery key.`}
            />
            {dialog === 'turnOff' && <TurnOffSyncDialog onClose={() => setDialog(null)} />}
            {dialog === 'repair' && (
                <ConfirmDialog
                    title="Repair the cloud copy?"
                    message="This removes the unreadable data from your cloud. A device that has the original sends it again with its next change."
                    confirmLabel="Repair"
                    onConfirm={repairStore}
                    onCancel={() => setDialog(null)}
                />
            )}
        </ScreenLayout>
    );
}
