import { Platform } from 'react-native';

import type { AuthenticationResult } from '../services/authenticator';

export const NOT_ENROLLED_MESSAGE = `Set up ${Platform.OS === 'android' ? 'a fingerprint' : 'Face ID'} or a passcode in system settings`;

export const AUTHENTICATION_FAILURE_MESSAGES: Record<Exclude<AuthenticationResult, 'success' | 'cancelled'>, string> = {
    notEnrolled: NOT_ENROLLED_MESSAGE,
    lockedOut: 'Too many attempts. Wait a moment, then use your passcode.',
    failed: 'Your phone couldn’t confirm that it’s you. Try again, or use your passcode.',
};
