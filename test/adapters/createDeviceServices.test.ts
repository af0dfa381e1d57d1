import { Platform } from 'react-native';

import { androidSharing } from '../../src/adapters/androidSharing';
import { appStoreBilling } from '../../src/adapters/billing/appStoreBilling';
import { playBilling } from '../../src/adapters/billing/playBilling';
import { createDeviceServices } from '../../src/adapters/createDeviceServices';
import { iosSharing } from '../../src/adapters/iosSharing';
import { mlKitTextRecognizer } from '../../src/adapters/mlKitTextRecognizer';
import { visionTextRecognizer } from '../../src/adapters/visionTextRecognizer';

jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-crypto', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('../../src/adapters/cloud/webdavStore', () => ({}));

// No local module is mocked, so loading one at import time fails here as it would on the other platform.
it.each([
    ['ios', { billing: appStoreBilling, sharing: iosSharing, textRecognizer: visionTextRecognizer }],
    ['android', { billing: playBilling, sharing: androidSharing, textRecognizer: mlKitTextRecognizer }],
] as const)('selects the %s adapters', (platform, expectedServices) => {
    jest.replaceProperty(Platform, 'OS', platform);

    expect(createDeviceServices()).toMatchObject(expectedServices);
});
