/** The strongest enrolled method. `none` means that the device has no passcode. */
export type AuthenticationMethod = 'face' | 'fingerprint' | 'passcode' | 'none';

export type AuthenticationResult = 'success' | 'cancelled' | 'lockedOut' | 'notEnrolled' | 'failed';

export interface Authenticator {
    getMethod(): Promise<AuthenticationMethod>;
    /** Shows the system prompt, which falls back to the device passcode. Concurrent calls share one prompt. */
    authenticate(promptMessage: string): Promise<AuthenticationResult>;
}
