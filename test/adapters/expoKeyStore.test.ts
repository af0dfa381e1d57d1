import { getItemAsync, setItemAsync } from 'expo-secure-store';

import { expoKeyStore } from '../../src/adapters/expoKeyStore';

jest.mock('expo-secure-store', () => ({
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
    getItemAsync: jest.fn(),
    setItemAsync: jest.fn(),
}));

it('stores a secret for this device only', async () => {
    await expoKeyStore.setSecret('storageKey', 'abcd');

    expect(setItemAsync).toHaveBeenCalledWith('storageKey', 'abcd', {
        keychainAccessible: 'whenUnlockedThisDeviceOnly',
    });
});

it('rejects a failed read instead of reporting the secret as absent', async () => {
    jest.mocked(getItemAsync).mockRejectedValue(new Error('User interaction is not allowed'));

    await expect(expoKeyStore.getSecret('storageKey')).rejects.toThrow('User interaction is not allowed');
});
