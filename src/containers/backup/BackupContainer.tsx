import { useState } from 'react';
import { View } from 'react-native';

import { DatabaseRestoreIcon, KeyIcon, SmartphoneDeviceIcon, WarningTriangleIcon } from '../../assets/icons';
import { ActionButton } from '../../components/atoms/ActionButton';
import { Notice } from '../../components/molecules/Notice';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import { SettingRow } from '../../components/molecules/SettingRow';
import { formatCount } from '../../domain/labels';
import { useBackupProgressStore, useCreateBackup, useLastBackup } from '../../store/backup';
import { showError } from '../../store/errorStore';
import { useCurrentKeyId } from '../../store/recoveryKey';
import { useAuthorize } from '../../store/useAuthorize';
import { CreateKeyContainer } from '../recoveryKey/CreateKeyContainer';
import { RecoveryKeyRow } from '../recoveryKey/RecoveryKeyRow';
import { BackupStatusCard } from './BackupStatusCard';

interface BackupContainerProps {
    onBack(): void;
    onRestore(): void;
}

export function BackupContainer({ onBack, onRestore }: BackupContainerProps) {
    const { lastBackup, status } = useLastBackup();
    const hasKey = useCurrentKeyId() !== null;
    const isRunning = useBackupProgressStore((state) => state.isRunning);
    const authorize = useAuthorize();
    const createBackup = useCreateBackup();
    const [isCreatingKey, setIsCreatingKey] = useState(false);

    async function startBackup() {
        if (!(await authorize('Back up your documents'))) return;

        if (hasKey) createBackup.mutate();
        else setIsCreatingKey(true);
    }

    if (isCreatingKey) {
        return (
            <CreateKeyContainer
                onBack={() => setIsCreatingKey(false)}
                onCreated={() => {
                    setIsCreatingKey(false);
                    createBackup.mutate();
                }}
            />
        );
    }

    return (
        <ScreenLayout
            header={{ title: 'Backup', onBack }}
            footer={
                <ActionButton label="Back up now" isBusy={isRunning} onPress={() => startBackup().catch(showError)} />
            }
        >
            <BackupStatusCard />
            {status === 'keyReplaced' && (
                <Notice
                    icon={KeyIcon}
                    tone="warning"
                    message="Your recovery key has changed. On a new phone, your last backup opens only with the old key."
                />
            )}
            {lastBackup && lastBackup.unreadablePageCount > 0 && (
                <Notice
                    icon={WarningTriangleIcon}
                    tone="danger"
                    title={`Your last backup is missing ${formatCount(lastBackup.unreadablePageCount, 'page')}`}
                    message="A scan on this phone couldn’t be read. Keep your older backups: restoring one repairs it."
                />
            )}
            <View>
                <RecoveryKeyRow />
                <SettingRow
                    icon={DatabaseRestoreIcon}
                    title="Restore from a backup"
                    subtitle="Adds to what’s on this phone"
                    isDisabled={isRunning}
                    onPress={onRestore}
                />
            </View>
            <Notice
                icon={SmartphoneDeviceIcon}
                title="Changing or losing your phone"
                message="A phone transfer doesn’t carry your documents, and neither does your phone’s own backup. Keep this file and your recovery key somewhere else. They work on iPhone and Android."
            />
        </ScreenLayout>
    );
}
