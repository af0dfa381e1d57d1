import { DatabaseRestoreIcon, DownloadIcon, HelpCircleIcon, WarningTriangleIcon } from '../../assets/icons';
import { ActionButton } from '../../components/atoms/ActionButton';
import { ProgressBar } from '../../components/atoms/ProgressBar';
import { EmptyState } from '../../components/molecules/EmptyState';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import { dismissRestore, useApplyBackup, usePickBackup, useRestoreStep, useUnlockBackup } from '../../store/restore';
import { EnterKeyContainer } from '../recoveryKey/EnterKeyContainer';
import { RestoreIntro } from './RestoreIntro';
import { RestorePreview } from './RestorePreview';
import { RestoreResult } from './RestoreResult';

const REFUSALS = {
    notBackup: {
        icon: HelpCircleIcon,
        tone: 'warning',
        title: 'This isn’t a Validay backup',
        message: 'Look for a file whose name starts with “Validay-backup”. Nothing was changed.',
    },
    damaged: {
        icon: WarningTriangleIcon,
        tone: 'danger',
        title: 'This backup is damaged',
        message:
            'The file is incomplete or has been altered. Download it again, or try another backup. Nothing was changed.',
    },
    newerVersion: {
        icon: DownloadIcon,
        tone: 'warning',
        title: 'Update Validay first',
        message: 'This backup was made by a newer version of the app. Nothing was changed.',
    },
} as const;

const PROGRESS_TITLES = { verifying: 'Checking the backup…', restoring: 'Restoring…' };

interface RestoreContainerProps {
    onBack(): void;
    onDone(): void;
}

export function RestoreContainer({ onBack, onDone }: RestoreContainerProps) {
    const step = useRestoreStep();
    const pickBackup = usePickBackup();
    const unlockBackup = useUnlockBackup();
    const applyBackup = useApplyBackup();
    const header = { title: 'Restore', onBack };

    switch (step.name) {
        case 'start':
        case 'picking':
            return (
                <ScreenLayout
                    header={header}
                    footer={
                        <ActionButton
                            label="Choose backup file"
                            isBusy={step.name === 'picking'}
                            onPress={pickBackup.mutate}
                        />
                    }
                >
                    <RestoreIntro />
                </ScreenLayout>
            );
        case 'needsKey':
            return (
                <EnterKeyContainer
                    message="It’s the key you saved before you made this backup."
                    expectedKeyId={step.file.header.keyId}
                    onBack={dismissRestore}
                    onEntered={unlockBackup.mutate}
                />
            );
        case 'verifying':
        case 'restoring':
            return (
                <ScreenLayout header={header}>
                    <EmptyState
                        icon={DatabaseRestoreIcon}
                        title={PROGRESS_TITLES[step.name]}
                        message="Keep Validay open."
                    >
                        <ProgressBar fraction={step.fraction} label={PROGRESS_TITLES[step.name]} />
                    </EmptyState>
                </ScreenLayout>
            );
        case 'ready':
            return (
                <RestorePreview
                    backup={step.backup}
                    deletedItems={step.deletedItems}
                    onBack={dismissRestore}
                    onConfirm={applyBackup.mutate}
                />
            );
        case 'refused':
            return (
                <ScreenLayout
                    header={header}
                    footer={<ActionButton label="Choose another file" onPress={pickBackup.mutate} />}
                >
                    <EmptyState {...REFUSALS[step.code]} />
                </ScreenLayout>
            );
        case 'done':
            return (
                <ScreenLayout header={header} footer={<ActionButton label="Done" onPress={onDone} />}>
                    <RestoreResult summary={step.summary} />
                </ScreenLayout>
            );
    }
}
