import { DatabaseRestoreIcon } from '../../assets/icons';
import { Notice } from '../../components/molecules/Notice';
import { dismissRestore, isRestoreRunning, useRestoreStep } from '../../store/restore';

const MESSAGES = {
    needsKey: 'The backup you picked is waiting for its recovery key.',
    verifying: 'Checking your backup…',
    ready: 'Your backup is ready to restore.',
    restoring: 'Restoring your backup…',
    refused: 'The file you picked can’t be restored.',
    done: 'Your backup has been restored.',
};

/** Leads back to a restore whose screen was closed by the lock. */
export function RestoreNotice({ onOpenRestore }: { onOpenRestore(): void }) {
    const step = useRestoreStep();

    if (step.name === 'start' || step.name === 'picking') return null;

    return (
        <Notice
            icon={DatabaseRestoreIcon}
            tone="accent"
            message={MESSAGES[step.name]}
            actions={[{ label: 'file' in step ? 'Continue restoring' : 'See details', onPress: onOpenRestore }]}
            onDismiss={isRestoreRunning(step) ? undefined : dismissRestore}
        />
    );
}
