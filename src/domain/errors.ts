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
