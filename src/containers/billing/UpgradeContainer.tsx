import { useEffect, useEffectEvent } from 'react';

import { OpenNewWindowIcon } from '../../assets/icons';
import { ActionButton } from '../../components/atoms/ActionButton';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import { useEntitlement, useOpenSubscriptionSettings } from '../../store/entitlement';
import { showSuccess } from '../../store/snackbarStore';
import type { UpgradeReason } from '../../types/routes/people';
import { ProOverview } from './ProOverview';
import { SubscriptionOffer } from './SubscriptionOffer';

interface UpgradeContainerProps {
    reason: UpgradeReason | undefined;
    onClose(): void;
    /** Resumes the action that needed Pro. Without it, the screen stays open and confirms the subscription. */
    onContinue: (() => void) | undefined;
}

export function UpgradeContainer({ reason, onClose, onContinue }: UpgradeContainerProps) {
    const { isPro } = useEntitlement();
    const openSubscriptionSettings = useOpenSubscriptionSettings();
    const resumeAction = useEffectEvent(() => {
        if (!onContinue) return;

        showSuccess('Validay Pro is active');
        onContinue();
    });

    // Follows the entitlement, which a purchase, a restore and a late approval all change.
    useEffect(() => {
        if (isPro) resumeAction();
    }, [isPro]);

    if (!isPro) return <SubscriptionOffer reason={reason} onClose={onClose} />;

    return (
        <ScreenLayout
            header={{ title: 'Validay Pro', onClose }}
            footer={
                <>
                    <ActionButton label="Done" onPress={onClose} />
                    <ActionButton
                        label="Manage subscription"
                        variant="text"
                        icon={OpenNewWindowIcon}
                        onPress={openSubscriptionSettings}
                    />
                </>
            }
        >
            <ProOverview title="You have Validay Pro" message="Thank you for subscribing." />
        </ScreenLayout>
    );
}
