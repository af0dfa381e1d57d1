import { Platform } from 'react-native';

import { BillingError, type Plan } from '../../services/billing';

export interface BillingMessage {
    title: string;
    message: string;
}

export const STORE =
    Platform.OS === 'android'
        ? { name: 'Google Play', account: 'Google account', termsUrl: 'https://play.google.com/about/play-terms/' }
        : {
              name: 'the App Store',
              account: 'Apple Account',
              termsUrl: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
          };

export const PENDING_MESSAGE: BillingMessage = {
    title: 'Waiting for approval',
    message: `Pro starts as soon as ${STORE.name} confirms the payment. You can leave this screen.`,
};

export const NOTHING_TO_RESTORE_MESSAGE: BillingMessage = {
    title: 'Nothing to restore',
    message: `This ${STORE.account} has no active Validay Pro subscription. Check that it’s the account you subscribed with.`,
};

const MESSAGES_BY_ERROR_CODE: Record<BillingError['code'], BillingMessage> = {
    cancelled: { title: 'Cancelled', message: 'You weren’t charged, and your plan hasn’t changed.' },
    network: {
        title: `Can’t reach ${STORE.name}`,
        message: 'Check your connection and try again. Your plan hasn’t changed.',
    },
    unavailable: {
        title: 'Purchases aren’t available',
        message: `Check that you’re signed in to ${STORE.name} and that purchases are allowed on this phone.`,
    },
};

const SAVE_FAILURE_MESSAGE: BillingMessage = {
    title: 'Couldn’t update your plan',
    message: 'Check that your phone has free storage, then restore your purchases. You won’t be charged twice.',
};

export function getBillingErrorMessage(error: unknown): BillingMessage {
    return error instanceof BillingError ? MESSAGES_BY_ERROR_CODE[error.code] : SAVE_FAILURE_MESSAGE;
}

/** `£14.99 per year` */
export function formatPlanPrice({ price, period }: Plan): string {
    return `${price} per ${period}`;
}

export function formatRenewalTerms(plan: Plan): string {
    return `${plan.title} costs ${formatPlanPrice(plan)}, charged to your ${STORE.account}. It renews automatically each ${plan.period}, unless you cancel it in ${STORE.name} at least 24 hours beforehand.`;
}
