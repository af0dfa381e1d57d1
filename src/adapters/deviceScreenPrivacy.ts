import { Platform } from 'react-native';

import { getScreenPrivacyModule } from '../../modules/device-privacy';
import type { ScreenPrivacy } from '../services/screenPrivacy';

export const deviceScreenPrivacy: ScreenPrivacy = {
    setAppSwitcherHidden: (isHidden) => getScreenPrivacyModule().setAppSwitcherHidden(isHidden),

    // An Android sheet is another app's activity, and it has closed by the time this app is active again.
    async dismissSystemSheets() {
        if (Platform.OS === 'ios') await getScreenPrivacyModule().dismissSystemSheets();
    },
};
