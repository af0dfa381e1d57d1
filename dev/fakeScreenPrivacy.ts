import type { ScreenPrivacy } from '../src/services/screenPrivacy';

export interface FakeScreenPrivacy extends ScreenPrivacy {
    isAppSwitcherHidden: boolean;
    dismissalCount: number;
}

export function createFakeScreenPrivacy(): FakeScreenPrivacy {
    const fake: FakeScreenPrivacy = {
        isAppSwitcherHidden: false,
        dismissalCount: 0,
        setAppSwitcherHidden: async (isHidden) => void (fake.isAppSwitcherHidden = isHidden),
        dismissSystemSheets: async () => void fake.dismissalCount++,
    };

    return fake;
}
