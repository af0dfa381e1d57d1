import type { Entitlement } from '../domain/records';
import type { PurchaseResult } from '../services/billing';
import { writeSetting } from '../storage/repositories/settingRepository';
import { entitlementSetting } from '../storage/settings/entitlementSetting';
import type { OperationContext } from './context';

// Answers are ordered by sequence number, because `lastVerifiedAt` records the arrival and follows the device clock.
let lastSequenceNumber = 0;
let savedSequenceNumber = 0;

/** Ignores `entitlement` if an answer with a higher `sequenceNumber` has been saved. */
export async function saveEntitlement(
    { database }: OperationContext,
    entitlement: Entitlement,
    sequenceNumber = ++lastSequenceNumber
): Promise<void> {
    if (sequenceNumber < savedSequenceNumber) return;

    savedSequenceNumber = sequenceNumber;
    await database.transact((manager) => writeSetting(manager, entitlementSetting, entitlement));
}

/** Keeps the stored entitlement if the store gives no answer. */
export async function refreshEntitlement(context: OperationContext): Promise<void> {
    // Numbered before the request, so that a purchase made while it is pending takes precedence.
    const sequenceNumber = ++lastSequenceNumber;
    const entitlement = await context.services.billing.getEntitlement().catch(() => null);

    if (entitlement) await saveEntitlement(context, entitlement, sequenceNumber);
}

export async function subscribeToPro(context: OperationContext): Promise<PurchaseResult> {
    const result = await context.services.billing.subscribe();

    if (result.status === 'purchased') await saveEntitlement(context, result.entitlement);

    return result;
}

export async function restorePurchases(context: OperationContext): Promise<Entitlement> {
    const entitlement = await context.services.billing.restore();

    await saveEntitlement(context, entitlement);

    return entitlement;
}
