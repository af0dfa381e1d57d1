import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import {
    formatPlanPrice,
    formatRenewalTerms,
    getBillingErrorMessage,
    NOTHING_TO_RESTORE_MESSAGE,
    PENDING_MESSAGE,
    STORE,
} from './billingMessages';
import { LegalLinks } from './LegalLinks';
import { ProOverview } from './ProOverview';
import { HourglassIcon, InfoCircleIcon, WarningCircleIcon } from '../../assets/icons';
import { ActionButton } from '../../components/atoms/ActionButton';
import { AppText } from '../../components/atoms/AppText';
import { Notice } from '../../components/molecules/Notice';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import { FREE_PERSON_LIMIT } from '../../domain/tierLimits';
import { BillingError } from '../../services/billing';
import { usePlan, useRestorePurchases, useSubscribe } from '../../store/entitlement';
import type { UpgradeReason } from '../../types/routes/people';

const HEADLINES: Record<UpgradeReason | 'default', ComponentProps<typeof ProOverview>> = {
    default: { title: 'Everyone, on every device', message: 'One subscription for all your family’s documents.' },
    addPerson: { title: 'Room for the whole family', message: `The free plan covers ${FREE_PERSON_LIMIT} people.` },
    readOnly: { title: 'Edit everyone again', message: `The free plan covers ${FREE_PERSON_LIMIT} people.` },
    sync: { title: 'On all your devices', message: 'Sync is part of Validay Pro.' },
};

function ErrorNotice({ error }: { error: Error }) {
    const isCancelled = error instanceof BillingError && error.code === 'cancelled';

    return (
        <Notice
            icon={isCancelled ? InfoCircleIcon : WarningCircleIcon}
            tone={isCancelled ? undefined : 'danger'}
            {...getBillingErrorMessage(error)}
        />
    );
}

export function SubscriptionOffer({ reason, onClose }: { reason: UpgradeReason | undefined; onClose(): void }) {
    const planQuery = usePlan({ isEnabled: true });
    const subscribe = useSubscribe();
    const restore = useRestorePurchases();
    const plan = planQuery.data;
    const isAwaitingApproval = subscribe.data?.status === 'pending';
    const isBusy = subscribe.isPending || restore.isPending;
    const error = subscribe.error ?? restore.error ?? (restore.isIdle ? planQuery.error : null);

    function startSubscription() {
        restore.reset();
        subscribe.mutate();
    }

    function startRestore() {
        subscribe.reset();
        restore.mutate();
    }

    function reloadPlan() {
        restore.reset();
        void planQuery.refetch();
    }

    const footer = (
        <>
            <View aria-live="polite" style={styles.status}>
                {error && <ErrorNotice error={error} />}
                {isAwaitingApproval && <Notice icon={HourglassIcon} tone="warning" {...PENDING_MESSAGE} />}
                {restore.data?.isPro === false && <Notice icon={InfoCircleIcon} {...NOTHING_TO_RESTORE_MESSAGE} />}
                {plan && (
                    <AppText variant="heading" isCentered maxFontSizeMultiplier={1.4}>
                        {formatPlanPrice(plan)}
                    </AppText>
                )}
                {planQuery.isPending && (
                    <AppText variant="hint" isCentered>
                        Getting the price from {STORE.name}…
                    </AppText>
                )}
            </View>
            {planQuery.isError ? (
                <ActionButton label="Try again" isDisabled={isBusy} onPress={reloadPlan} />
            ) : (
                <ActionButton
                    label="Subscribe"
                    isBusy={planQuery.isPending || subscribe.isPending}
                    isDisabled={isBusy || isAwaitingApproval}
                    onPress={startSubscription}
                />
            )}
            <ActionButton
                label="Restore purchases"
                variant="text"
                isBusy={restore.isPending}
                isDisabled={isBusy}
                onPress={startRestore}
            />
        </>
    );

    return (
        <ScreenLayout header={{ title: 'Upgrade', onClose }} footer={footer}>
            <ProOverview {...HEADLINES[reason ?? 'default']} />
            <View>
                {plan && (
                    <AppText variant="hint" isCentered style={styles.terms}>
                        {plan.title}: {formatRenewalTerms(plan)}
                    </AppText>
                )}
                <LegalLinks />
            </View>
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    status: { gap: 8, marginBottom: 4 },
    terms: { fontSize: 12, lineHeight: 16 },
});
