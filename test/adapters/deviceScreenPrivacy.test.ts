import { Platform } from 'react-native';

import { deviceScreenPrivacy } from '../../src/adapters/deviceScreenPrivacy';

const mockDismissSystemSheets = jest.fn();

jest.mock('../../modules/device-privacy', () => ({
    getScreenPrivacyModule: () => ({ dismissSystemSheets: mockDismissSystemSheets }),
}));

it.each([
    ['ios', 1],
    ['android', 0],
] as const)('on %s, calls the iOS-only dismissal %i times', async (platform, expectedCallCount) => {
    mockDismissSystemSheets.mockClear();
    jest.replaceProperty(Platform, 'OS', platform);

    await deviceScreenPrivacy.dismissSystemSheets();

    expect(mockDismissSystemSheets).toHaveBeenCalledTimes(expectedCallCount);
});
