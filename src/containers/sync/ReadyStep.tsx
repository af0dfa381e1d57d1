import { useState } from 'react';

import { KeyIcon, MultiplePagesIcon } from '../../assets/icons';
import { SyncIllustration } from '../../assets/illustrations/SyncIllustration';
import { ActionButton } from '../../components/atoms/ActionButton';
import { DividedCard } from '../../components/atoms/Card';
import { IconBadge } from '../../components/atoms/IconBadge';
import { ListRow } from '../../components/molecules/ListRow';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import { StepIntro } from '../../components/molecules/StepIntro';
import { formatCount } from '../../domain/labels';
import type { SyncAccount } from '../../services/syncStore';
import { useDocuments } from '../../store/documents';
import { useCurrentKeyId } from '../../store/recoveryKey';
import { showSuccess } from '../../store/snackbarStore';
import { useConnectSync } from '../../store/syncSetup';
import { useAuthorize } from '../../store/useAuthorize';
import type { RecoveryKey } from '../../sync/keys/recoveryKey';
import { useBackInterceptor } from '../common/useBackInterceptor';
import { SetupErrorDialog } from './SetupErrorDialog';
import { PROVIDER_LABELS } from './syncLabels';

interface ReadyStepProps {
    account: SyncAccount;
    recoveryKey: RecoveryKey;
    isJoining: boolean;
    onBack(): void;
    onConnected(): void;
}

export function ReadyStep({ account, recoveryKey, isJoining, onBack, onConnected }: ReadyStepProps) {
    const connect = useConnectSync();
    const authorize = useAuthorize();
    const documentCount = useDocuments().length;
    const currentKeyId = useCurrentKeyId();
    const [isKeyReplaced] = useState(currentKeyId !== null && currentKeyId !== recoveryKey.keyId);
    const { name, icon } = PROVIDER_LABELS[account.provider];

    useBackInterceptor(onBack);

    async function startSync() {
        // Joining a store with a known key exposes every document, as a backup does.
        if (!(await authorize('Turn on sync'))) return;

        connect.mutate(
            { account, key: recoveryKey },
            {
                onSuccess() {
                    showSuccess('Sync is on');
                    onConnected();
                },
            }
        );
    }

    return (
        <ScreenLayout
            header={{ title: 'Set up sync', onBack }}
            footer={<ActionButton label="Start syncing" isBusy={connect.isPending} onPress={startSync} />}
        >
            <StepIntro
                illustration={<SyncIllustration />}
                title={isJoining ? 'Ready to join' : 'Ready to sync'}
                message={
                    isJoining
                        ? 'The documents in your cloud will be merged with those on this phone.'
                        : 'To add another device later, choose the same cloud there and enter your recovery key.'
                }
            />
            <DividedCard>
                <ListRow
                    leading={<IconBadge icon={icon} shape="tile" />}
                    title={name}
                    subtitle={isJoining ? 'Already holds your Validay data' : 'Holds no Validay data yet'}
                />
                <ListRow
                    leading={<IconBadge icon={MultiplePagesIcon} shape="tile" />}
                    title={`${formatCount(documentCount, 'document')} on this phone`}
                    subtitle="People, pages and the share log sync too"
                />
                <ListRow
                    leading={<IconBadge icon={KeyIcon} shape="tile" />}
                    title="Locked with your recovery key"
                    subtitle={
                        isKeyReplaced
                            ? 'It replaces this phone’s key, so make a new backup afterwards. Old backups still need the old key.'
                            : 'The same key protects your backups'
                    }
                />
            </DividedCard>
            {connect.error && (
                <SetupErrorDialog error={connect.error} provider={account.provider} onClose={connect.reset} />
            )}
        </ScreenLayout>
    );
}
