import { type ComponentProps, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { HourglassIcon, InfoCircleIcon, WarningCircleIcon } from '../../assets/icons';
import { ActionButton } from '../../components/atoms/ActionButton';
import { AppText } from '../../components/atoms/AppText';
import { Notice } from '../../components/molecules/Notice';
import { ScreenLayout } from '../../components/molecules/ScreenLayout';
import { FREE_PERSON_LIMIT } from '../../domain/tierLimits';
import { BillingError } from '../../services/billing';
import { usePlan, useRestorePurchases, useSubscribe } from '../../store/entitlement';
import type { UpgradeReason } from '../../types/routes/people';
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

const HEADLINES: Record<UpgradeReason | 'default', ComponentProps<typeof ProOverview>> = {
    default: { title: 'Go further with Pro', message: 'Your whole family, on every device.' },
    addPerson: { title: 'Room for everyone', message: `The free plan covers ${FREE_PERSON_LIMIT} people.` },
    readOnly: { title: 'Edit everyone again', message: `The free plan covers ${FREE_PERSON_LIMIT} people.` },
    sync: { title: 'On all your devices', message: 'Sync is part of Validay Pro.' },
};

function ErrorNotice({ error }: { error: Error }) {
    const isCancelled = error instanceof BillingError && error.code === 'cancelled';

    return (
        <Notice
            icon={isCancelled ? InfoCircleIcon : WarningCircleIcon}
            tone={isCancelled ? 'accent' : 'danger'}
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
    const hasNothingToRestore = restore.data?.isPro === false;
    const hasNotice = error !== null || isAwaitingApproval || hasNothingToRestore;
    const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

    useEffect(() => {
        if (hasNotice) scrollRef.current?.scrollTo({ y: 0 });
    }, [hasNotice]);

    function startSubscription() {
        restore.reset();
        subscribe.mutate();
    }

    function startRestore() {
        subscribe.reset();
        restore.mutate();
    }

    function reloadPlan() {
        subscribe.reset();
        restore.reset();
        void planQuery.refetch();
    }

    const footer = (
        <>
            {plan && (
                <AppText variant="heading" isCentered maxFontSizeMultiplier={1.4} style={styles.price}>
                    {formatPlanPrice(plan)}
                </AppText>
            )}
            {planQuery.isPending && (
                <AppText variant="hint" isCentered style={styles.price}>
                    Getting the price from {STORE.name}…
                </AppText>
            )}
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
        </>
    );

    return (
        <ScreenLayout header={{ title: 'Upgrade', onClose }} footer={footer} scrollRef={scrollRef}>
            {error && <ErrorNotice error={error} />}
            {isAwaitingApproval && <Notice icon={HourglassIcon} tone="warning" {...PENDING_MESSAGE} />}
            {hasNothingToRestore && <Notice icon={InfoCircleIcon} tone="accent" {...NOTHING_TO_RESTORE_MESSAGE} />}
            <ProOverview {...HEADLINES[reason ?? 'default']} />
            <View>
                <ActionButton
                    label="Restore purchases"
                    variant="text"
                    isBusy={restore.isPending}
                    isDisabled={isBusy}
                    onPress={startRestore}
                />
                {plan && (
                    <AppText variant="hint" isCentered style={styles.terms}>
                        {formatRenewalTerms(plan)}
                    </AppText>
                )}
                <LegalLinks />
            </View>
        </ScreenLayout>
    );
}

const styles = StyleSheet.create({
    price: { marginBottom: 4 },
    terms: { fontSize: 12, lineHeight: 16 },
});
