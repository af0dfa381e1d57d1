import { authenticateAsync, getEnrolledLevelAsync, supportedAuthenticationTypesAsync } from 'expo-local-authentication';

import { expoAuthenticator } from '../../src/adapters/expoAuthenticator';

jest.mock('expo-local-authentication', () => ({
    ...jest.requireActual('expo-local-authentication'),
    authenticateAsync: jest.fn(),
    getEnrolledLevelAsync: jest.fn(),
    supportedAuthenticationTypesAsync: jest.fn(),
}));

const authenticateMock = authenticateAsync as jest.Mock;

beforeEach(() => authenticateMock.mockReset());

it.each([
    { level: 0, types: [2], expectedMethod: 'none' },
    { level: 1, types: [2], expectedMethod: 'passcode' },
    { level: 3, types: [2], expectedMethod: 'face' },
    { level: 3, types: [1, 2], expectedMethod: 'fingerprint' },
    { level: 2, types: [3], expectedMethod: 'passcode' },
])('reports $expectedMethod for level $level with sensor types $types', async ({ level, types, expectedMethod }) => {
    jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);
    jest.mocked(supportedAuthenticationTypesAsync).mockResolvedValue(types);

    expect(await expoAuthenticator.getMethod()).toBe(expectedMethod);
});

it.each([
    ['user_cancel', 'cancelled'],
    ['system_cancel', 'cancelled'],
    ['lockout', 'lockedOut'],
    ['not_enrolled', 'notEnrolled'],
    ['passcode_not_set', 'notEnrolled'],
    ['authentication_failed', 'failed'],
    ['unknown: -1004, User interaction required.', 'failed'],
])('maps the error %s to %s', async (error, expectedResult) => {
    authenticateMock.mockResolvedValue({ success: false, error });

    expect(await expoAuthenticator.authenticate('Unlock')).toBe(expectedResult);
});

it('shares one prompt between concurrent calls', async () => {
    authenticateMock.mockResolvedValue({ success: true });

    const results = await Promise.all([expoAuthenticator.authenticate('A'), expoAuthenticator.authenticate('B')]);

    expect(results).toEqual(['success', 'success']);
    expect(authenticateMock).toHaveBeenCalledTimes(1);
});

it('shows a new prompt after a rejected one', async () => {
    authenticateMock.mockRejectedValueOnce(new Error('MissingActivity')).mockResolvedValue({ success: true });

    await expect(expoAuthenticator.authenticate('Unlock')).rejects.toThrow('MissingActivity');
    expect(await expoAuthenticator.authenticate('Unlock')).toBe('success');
});
