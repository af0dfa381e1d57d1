import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../services/useServices';
import { useEntitlement } from '../../store/entitlement';
import { useSyncState } from '../../store/sync';
import { prefillWebDavInput } from '../../store/syncSetup';
import { GenerationChangedContainer } from './GenerationChangedContainer';
import { SyncSetupContainer } from './SyncSetupContainer';
import { SyncStatusContainer } from './SyncStatusContainer';

export function SyncContainer({ onBack, onUpgrade }: { onBack(): void; onUpgrade(): void }) {
    const services = useServices();
    const { enabled, connection } = useSyncState();
    const { isPro } = useEntitlement();
    const [isSettingUp, setIsSettingUp] = useState(connection === null);
    const isTurnedOff = !isSettingUp && connection === null;
    const leaveScreen = useEffectEvent(onBack);

    useEffect(() => {
        if (isTurnedOff) leaveScreen();
    }, [isTurnedOff]);

    async function startSetup() {
        if (!isPro) return onUpgrade();
        await prefillWebDavInput(services);
        setIsSettingUp(true);
    }

    const endSetup = () => setIsSettingUp(false);

    if (isSettingUp) return <SyncSetupContainer onBack={connection ? endSetup : onBack} onConnected={endSetup} />;
    if (!connection) return null;
    if (!enabled) return <GenerationChangedContainer onBack={onBack} onSetUp={startSetup} />;

    return (
        <SyncStatusContainer
            provider={connection.provider}
            onBack={onBack}
            onSetUp={startSetup}
            onUpgrade={onUpgrade}
        />
    );
}
