import { AppState, Platform } from 'react-native';

import { deviceClipboard } from '../../src/adapters/deviceClipboard';

const mockModule = { copyText: jest.fn(), clearCopiedText: jest.fn() };
const focusListeners = new Set<(state: 'active') => void>();

jest.mock('../../modules/device-privacy', () => ({ getExpiringClipboardModule: () => mockModule }));

/** Moves the clock without running timers, as in a suspended app. */
function regainFocusAfter(elapsedMs: number) {
    jest.setSystemTime(Date.now() + elapsedMs);
    [...focusListeners].forEach((listener) => listener('active'));
}

beforeEach(() => {
    jest.useFakeTimers();
    jest.clearAllMocks();
    focusListeners.clear();
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
        focusListeners.add(listener);

        return { remove: () => focusListeners.delete(listener) };
    });
});

it.each(['ios', 'android'] as const)('passes the timeout to native code on %s', async (platform) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await deviceClipboard.copyText('C4T7K2M91', 60_000);

    expect(mockModule.copyText).toHaveBeenCalledWith('C4T7K2M91', 60_000);
});

it('clears the text once when the app regains focus after 61 s', async () => {
    await deviceClipboard.copyText('C4T7K2M91', 60_000);
    regainFocusAfter(61_000);
    regainFocusAfter(1000);

    expect(mockModule.clearCopiedText).toHaveBeenCalledTimes(1);
});

it('keeps the text when the app regains focus after 59 s', async () => {
    await deviceClipboard.copyText('C4T7K2M91', 60_000);
    regainFocusAfter(59_000);

    expect(mockModule.clearCopiedText).not.toHaveBeenCalled();
});

it('restarts the timeout on a second copy', async () => {
    await deviceClipboard.copyText('C4T7K2M91', 60_000);
    regainFocusAfter(40_000);
    await deviceClipboard.copyText('2031-03-09', 60_000);
    regainFocusAfter(40_000);

    expect(mockModule.clearCopiedText).not.toHaveBeenCalled();
});

it('does not subscribe to the Android-only focus event on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await deviceClipboard.copyText('C4T7K2M91', 60_000);

    expect(focusListeners.size).toBe(0);
});
