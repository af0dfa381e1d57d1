/** A failure that the user can act on. `message` is for developers; `userMessage` is shown on screen. */
export class ExpectedError extends Error {
    readonly userMessage: string;

    constructor(message: string, userMessage: string, options?: ErrorOptions) {
        super(message, options);
        this.userMessage = userMessage;
    }
}

export function getUserMessage(error: unknown, fallbackMessage = 'Something went wrong. Please try again.'): string {
    return error instanceof ExpectedError ? error.userMessage : fallbackMessage;
}

/** Rejects a storage call from a task that outlived its session. */
export class StorageClosedError extends Error {}

export function isCausedByClosedStorage(error: unknown): boolean {
    return error instanceof StorageClosedError || (error instanceof Error && isCausedByClosedStorage(error.cause));
}
