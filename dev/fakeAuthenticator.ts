import type { AuthenticationMethod, AuthenticationResult, Authenticator } from '../src/services/authenticator';

export interface FakeAuthenticator extends Authenticator {
    method: AuthenticationMethod;
    /** The outcome of the next prompts. */
    result: AuthenticationResult;
}

export function createFakeAuthenticator(): FakeAuthenticator {
    const fake: FakeAuthenticator = {
        method: 'face',
        result: 'success',
        getMethod: async () => fake.method,
        authenticate: async () => (fake.method === 'none' ? 'notEnrolled' : fake.result),
    };

    return fake;
}
