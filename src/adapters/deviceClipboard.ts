import { AppState, type NativeEventSubscription, Platform } from 'react-native';

import { getExpiringClipboardModule } from '../../modules/device-privacy';
import type { Clipboard } from '../services/clipboard';

let focusSubscription: NativeEventSubscription | undefined;

/**
 * Android can defer the native alarm. The check waits for `focus`, not `active`, because only an app with input focus
 * can tell whether the clipboard still holds its own text.
 */
function clearOnFocusAfter(deadlineMs: number): void {
    focusSubscription?.remove();
    focusSubscription = AppState.addEventListener('focus', () => {
        if (Date.now() < deadlineMs) return;

        focusSubscription?.remove();
        void getExpiringClipboardModule().clearCopiedText();
    });
}

export const deviceClipboard: Clipboard = {
    async copyText(text, timeoutMs) {
        await getExpiringClipboardModule().copyText(text, timeoutMs);

        if (Platform.OS === 'android') clearOnFocusAfter(Date.now() + timeoutMs);
    },
};
