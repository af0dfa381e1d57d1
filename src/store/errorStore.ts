import { ExpectedError, getUserMessage, isCausedByClosedStorage } from '../domain/errors';
import { createSessionStore } from './sessionStore';

interface ErrorState {
    error: { title: string; message: string } | null;
}

export const useErrorStore = createSessionStore<ErrorState>(() => ({ error: null }));

/** Shows a dialog. An unexpected error's own message is never shown, because it may quote stored values. */
export function showError(
    error: unknown,
    title = error instanceof ExpectedError ? 'That didn’t work' : 'Something went wrong'
): void {
    if (isCausedByClosedStorage(error)) return;

    const message = getUserMessage(error, 'Nothing was lost. Check that your phone has free storage, then try again.');

    useErrorStore.setState({ error: { title, message } });
}

export function dismissError(): void {
    useErrorStore.setState({ error: null });
}
