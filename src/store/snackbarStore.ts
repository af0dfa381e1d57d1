import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { createSessionStore } from './sessionStore';

export const useSnackbarStore = createSessionStore<{ message: string | null }>(() => ({ message: null }));

export function showSnackbar(message: string): void {
    useSnackbarStore.setState({ message });
}

/** A snackbar with a haptic. */
export function showSuccess(message: string): void {
    showSnackbar(message);
    void notificationAsync(NotificationFeedbackType.Success);
}

export function dismissSnackbar(): void {
    useSnackbarStore.setState({ message: null });
}
