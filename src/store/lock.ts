import { useQuery } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { type ClockReading, hasLockTimedOut } from '../domain/lockTimeout';
import type { AuthenticationMethod, AuthenticationResult } from '../services/authenticator';
import type { Clock } from '../services/clock';
import type { Services } from '../services/services';
import { useServices } from '../services/useServices';
import { lockEnabledSetting } from '../storage/settings/lockSettings';
import { createSessionStore } from './sessionStore';
import { useSetting } from './settings';
import { useForegroundListener } from './useForegroundListener';

interface LockState {
    isAuthenticated: boolean;
    isPromptOpen: boolean;
    /** Set from entering the background until the duration of the absence has been evaluated. */
    absenceStart: ClockReading | null;
}

const useLockStore = createSessionStore<LockState>(() => ({
    isAuthenticated: false,
    isPromptOpen: false,
    absenceStart: null,
}));

function readClock(clock: Clock): ClockReading {
    return { wallMs: clock.getNow().getTime(), monotonicMs: clock.getMonotonicMs() };
}

/** `covered` keeps the screens mounted but hidden, until it is known whether the absence locks the app. */
export function useLockStatus(): 'unlocked' | 'covered' | 'locked' {
    const isLockEnabled = useSetting(lockEnabledSetting);

    return useLockStore(({ isAuthenticated, absenceStart }) => {
        if (!isLockEnabled) return 'unlocked';
        if (!isAuthenticated) return 'locked';

        return absenceStart ? 'covered' : 'unlocked';
    });
}

export function startAbsence(clock: Clock): void {
    useLockStore.setState(({ absenceStart }) => ({ absenceStart: absenceStart ?? readClock(clock) }));
}

/** Does nothing while a prompt is open: Android's passcode prompt itself sends the app to the background. */
export function endAbsence(clock: Clock): void {
    const { absenceStart, isAuthenticated, isPromptOpen } = useLockStore.getState();

    if (!absenceStart || isPromptOpen) return;

    useLockStore.setState({
        absenceStart: null,
        isAuthenticated: isAuthenticated && !hasLockTimedOut(absenceStart, readClock(clock)),
    });
}

/** Shows the system prompt and never rejects. A success unlocks the app and restarts the lock timeout. */
export async function authenticateOwner(
    { authenticator, clock }: Services,
    promptMessage: string
): Promise<AuthenticationResult> {
    useLockStore.setState({ isPromptOpen: true });

    const result = await authenticator.authenticate(promptMessage).catch(() => 'failed' as const);
    const isInBackground = AppState.currentState === 'background';

    useLockStore.setState({ isPromptOpen: false });

    if (result === 'success') {
        useLockStore.setState({ isAuthenticated: true, absenceStart: isInBackground ? readClock(clock) : null });
    } else if (!isInBackground) {
        endAbsence(clock);
    }

    return result;
}

/** Undefined until the system has answered. Follows changes that the user makes in the system settings. */
export function useAuthenticationMethod(): AuthenticationMethod | undefined {
    const { authenticator } = useServices();
    const { data, refetch } = useQuery({
        queryKey: ['authenticationMethod'],
        queryFn: () => authenticator.getMethod(),
        staleTime: 0,
    });

    useForegroundListener(() => void refetch());

    return data;
}
