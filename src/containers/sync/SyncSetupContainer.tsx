import { HelpCircleIcon } from '../../assets/icons';
import { Notice } from '../../components/molecules/Notice';
import type { SyncAccount } from '../../services/syncStore';
import { useSyncState } from '../../store/sync';
import { resetSyncSetup, useInspectAccount, useSyncSetupStore } from '../../store/syncSetup';
import type { RecoveryKey } from '../../sync/keys/recoveryKey';
import { useBackInterceptor } from '../common/useBackInterceptor';
import { CreateKeyContainer } from '../recoveryKey/CreateKeyContainer';
import { EnterKeyContainer } from '../recoveryKey/EnterKeyContainer';
import { ProviderStep } from './ProviderStep';
import { ReadyStep } from './ReadyStep';
import { SetupErrorDialog } from './SetupErrorDialog';
import { WebDavStep } from './WebDavStep';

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

    // With a connection, the first step returns to the sync status on the same screen.
    useBackInterceptor(onBack, connection !== null && !isWebDavChosen && !inspection);

    function inspectAccount(account: SyncAccount) {
        inspect.mutate(account, { onSuccess: (result) => useSyncSetupStore.setState({ inspection: result }) });
    }

    function chooseProvider(provider: SyncAccount['provider']) {
        if (provider === 'webdav') useSyncSetupStore.setState({ isWebDavChosen: true });
        else inspectAccount({ provider });
    }

    if (!inspection) {
        return (
            <>
                {isWebDavChosen ? (
                    <WebDavStep isBusy={inspect.isPending} onBack={goToPreviousStep} onSubmit={inspectAccount} />
                ) : (
                    <ProviderStep
                        isBusy={inspect.isPending}
                        initialProvider={connection?.provider}
                        onBack={onBack}
                        onContinue={chooseProvider}
                    />
                )}
                {inspect.isError && (
                    <SetupErrorDialog
                        error={inspect.error}
                        provider={inspect.variables.provider}
                        onClose={inspect.reset}
                    />
                )}
            </>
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
        >
            <Notice
                icon={HelpCircleIcon}
                message="Lost the key? Nobody can read that data without it. To start afresh, delete Validay’s data in your cloud’s own storage settings."
            />
        </EnterKeyContainer>
    );
}
