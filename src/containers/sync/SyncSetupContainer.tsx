import { usePreventRemove } from '@react-navigation/native';

import { ProviderStep } from './ProviderStep';
import { ReadyStep } from './ReadyStep';
import { WebDavStep } from './WebDavStep';
import type { SyncAccount } from '../../services/syncStore';
import { useSyncState } from '../../store/sync';
import { resetSyncSetup, useInspectAccount, useSyncSetupStore } from '../../store/syncSetup';
import type { RecoveryKey } from '../../sync/keys/recoveryKey';
import { CreateKeyContainer } from '../recoveryKey/CreateKeyContainer';
import { EnterKeyContainer } from '../recoveryKey/EnterKeyContainer';

/** The steps are provider, WebDAV login, recovery key and confirmation. It skips those that do not apply. */
export function SyncSetupContainer({ onBack, onConnected }: { onBack(): void; onConnected(): void }) {
    const { connection } = useSyncState();
    const isWebDavChosen = useSyncSetupStore((state) => state.isWebDavChosen);
    const inspection = useSyncSetupStore((state) => state.inspection);
    const inspect = useInspectAccount();

    function goToPreviousStep() {
        inspect.reset();
        useSyncSetupStore.setState(inspection ? { inspection: null } : { isWebDavChosen: false });
    }

    // The system's back button and swipe return one step, as the header's arrow does.
    usePreventRemove(isWebDavChosen || inspection !== null, goToPreviousStep);

    function inspectAccount(account: SyncAccount) {
        inspect.mutate(account, { onSuccess: (result) => useSyncSetupStore.setState({ inspection: result }) });
    }

    function chooseProvider(provider: SyncAccount['provider']) {
        if (provider === 'webdav') useSyncSetupStore.setState({ isWebDavChosen: true });
        else inspectAccount({ provider });
    }

    if (!inspection) {
        const stepProps = { isBusy: inspect.isPending, error: inspect.error };

        return isWebDavChosen ? (
            <WebDavStep {...stepProps} onBack={goToPreviousStep} onSubmit={inspectAccount} />
        ) : (
            <ProviderStep
                {...stepProps}
                initialProvider={connection?.provider}
                onBack={onBack}
                onChange={inspect.reset}
                onContinue={chooseProvider}
            />
        );
    }

    const { account, requiredKeyId, key } = inspection;
    const acceptKey = (newKey: RecoveryKey) =>
        useSyncSetupStore.setState({ inspection: { ...inspection, key: newKey } });

    if (key) {
        return (
            <ReadyStep
                account={account}
                recoveryKey={key}
                isJoining={requiredKeyId !== null}
                onBack={goToPreviousStep}
                onConnected={() => {
                    resetSyncSetup();
                    onConnected();
                }}
            />
        );
    }

    if (!requiredKeyId) return <CreateKeyContainer onBack={goToPreviousStep} onCreated={acceptKey} />;

    return (
        <EnterKeyContainer
            message="This cloud already holds Validay data. Enter the key that you saved when you first turned on sync."
            expectedKeyId={requiredKeyId}
            onBack={goToPreviousStep}
            onEntered={acceptKey}
        />
    );
}
