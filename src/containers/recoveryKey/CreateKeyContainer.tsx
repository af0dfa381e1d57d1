import { useState } from 'react';

import { KeyIcon, WarningTriangleIcon } from '../../assets/icons';
import { ActionButton } from '../../components/atoms/ActionButton';
import { Notice } from '../../components/molecules/Notice';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import { StepIntro } from '../../components/molecules/StepIntro';
import { useServices } from '../../services/useServices';
import { getUnconfirmedKey, useSetCurrentKey } from '../../store/recoveryKey';
import type { RecoveryKey } from '../../sync/keys/recoveryKey';
import { useBackInterceptor } from '../common/useBackInterceptor';
import { ConfirmKeyStep } from './ConfirmKeyStep';
import { RecoveryKeyCard } from './RecoveryKeyCard';

interface CreateKeyContainerProps {
    onBack(): void;
    /** Called once the user has confirmed `key` and it is stored as the current key. */
    onCreated(key: RecoveryKey): void;
}

/** A whole screen: shows a new recovery key, then asks for part of it back. */
export function CreateKeyContainer({ onBack, onCreated }: CreateKeyContainerProps) {
    const { cipher } = useServices();
    const [recoveryKey] = useState(() => getUnconfirmedKey(cipher));
    const [isConfirming, setIsConfirming] = useState(false);
    const setCurrentKey = useSetCurrentKey();

    useBackInterceptor(isConfirming ? () => setIsConfirming(false) : onBack);

    if (isConfirming) {
        return (
            <ConfirmKeyStep
                recoveryKey={recoveryKey}
                isBusy={setCurrentKey.isPending}
                onBack={() => setIsConfirming(false)}
                onConfirmed={() => setCurrentKey.mutate(recoveryKey, { onSuccess: () => onCreated(recoveryKey) })}
            />
        );
    }

    return (
        <ScreenLayout
            header={{ title: 'Recovery key', onBack }}
            footer={<ActionButton label="I’ve saved it" onPress={() => setIsConfirming(true)} />}
        >
            <StepIntro
                icon={KeyIcon}
                title="Save your recovery key"
                message="It unlocks your backups and synced documents on another phone. Write it down or keep it in a password manager."
            />
            <RecoveryKeyCard recoveryKey={recoveryKey} />
            <Notice
                icon={WarningTriangleIcon}
                tone="warning"
                message="Keep it somewhere other than this phone. We don’t have a copy, so we can’t reset it."
            />
        </ScreenLayout>
    );
}
