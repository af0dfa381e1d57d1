export const SECRET_NAMES = ['storageKey', 'recoveryKeys', 'syncCredentials'] as const;
export type SecretName = (typeof SECRET_NAMES)[number];

/** Secrets stay on this device and outside the operating system's backup. */
export interface KeyStore {
    /** Resolves to null if the secret is absent, and rejects on any other failure. */
    getSecret(name: SecretName): Promise<string | null>;
    setSecret(name: SecretName, value: string): Promise<void>;
    deleteSecret(name: SecretName): Promise<void>;
}
