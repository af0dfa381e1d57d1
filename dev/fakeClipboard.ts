import type { Clipboard } from '../src/services/clipboard';
import type { Clock } from '../src/services/clock';

export interface FakeClipboard extends Clipboard {
    readText(): string;
}

/** Expires by `clock` and not by a timer, as the system pasteboard does while the app is suspended. */
export function createFakeClipboard(clock: Clock): FakeClipboard {
    let content = { text: '', expiresAtMs: 0 };

    return {
        async copyText(text, timeoutMs) {
            content = { text, expiresAtMs: clock.getNow().getTime() + timeoutMs };
        },
        readText: () => (clock.getNow().getTime() < content.expiresAtMs ? content.text : ''),
    };
}
