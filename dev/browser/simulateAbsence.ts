import type { FakeClock } from '../fakeClock';

/** react-native-web derives `AppState` from the page's visibility. */
function setVisibility(value: DocumentVisibilityState): void {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
    Reflect.deleteProperty(document, 'visibilityState');
}

/** Sends the app to the background, advances `clock` and returns to the foreground. */
export function simulateAbsence(clock: FakeClock, durationMs: number): void {
    setVisibility('hidden');
    clock.advanceTime(durationMs);
    setVisibility('visible');
}
