import {
    authenticateAsync,
    AuthenticationType,
    getEnrolledLevelAsync,
    SecurityLevel,
    supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';

import type { AuthenticationResult, Authenticator } from '../services/authenticator';

/** Keyed by string: the library also returns codes outside its own union type. */
const RESULTS_BY_ERROR_CODE: Partial<Record<string, AuthenticationResult>> = {
    user_cancel: 'cancelled',
    system_cancel: 'cancelled',
    app_cancel: 'cancelled',
    timeout: 'cancelled',
    lockout: 'lockedOut',
    not_enrolled: 'notEnrolled',
    passcode_not_set: 'notEnrolled',
};

let pendingResult: Promise<AuthenticationResult> | null = null;

async function showPrompt(promptMessage: string): Promise<AuthenticationResult> {
    const result = await authenticateAsync({ promptMessage, requireConfirmation: false });

    return result.success ? 'success' : (RESULTS_BY_ERROR_CODE[result.error] ?? 'failed');
}

export const expoAuthenticator: Authenticator = {
    async getMethod() {
        const level = await getEnrolledLevelAsync();

        if (level === SecurityLevel.NONE) return 'none';
        if (level === SecurityLevel.SECRET) return 'passcode';

        // Android lists sensors, not enrolments, and its face unlock is often unavailable to apps.
        const types = await supportedAuthenticationTypesAsync();

        if (types.includes(AuthenticationType.FINGERPRINT)) return 'fingerprint';

        return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'face' : 'passcode';
    },

    authenticate(promptMessage) {
        pendingResult ??= showPrompt(promptMessage).finally(() => {
            pendingResult = null;
        });

        return pendingResult;
    },
};
