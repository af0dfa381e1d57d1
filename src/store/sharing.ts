import { useMutation, useSuspenseQuery } from '@tanstack/react-query';

import type { ShareLogEntry } from '../domain/records';
import type { OperationContext } from '../operations/context';
import { type CompletedShare, logCompletedShare, type OutgoingFile, shareFile } from '../operations/shareFile';
import { listShareLogEntries } from '../storage/repositories/shareLogRepository';
import { showError } from './errorStore';
import { useOperationContext } from './session';
import { showSuccess } from './snackbarStore';
import { createStoredQuery } from './storedQuery';
import { useOperation } from './useOperation';

/** Long enough for the share sheet to cover the screen, so that a second tap cannot open another. */
const SHEET_OPENING_TIMEOUT_MS = 2000;

/** Newest first. */
export function useShareLog(): ShareLogEntry[] {
    return useSuspenseQuery(createStoredQuery(useOperationContext(), ['shareLog'], listShareLogEntries)).data;
}

async function logShareWithFeedback(context: OperationContext, share: CompletedShare): Promise<void> {
    await logCompletedShare(context, share);
    showSuccess('Shared, and recorded in your share log');
}

/** Resolves when `promise` settles or after `timeoutMs`, whichever is first. */
function waitUntilSettled(promise: Promise<unknown>, timeoutMs: number): Promise<void> {
    return new Promise((resolve) => {
        const timeout = setTimeout(resolve, timeoutMs);

        void Promise.allSettled([promise]).then(() => {
            clearTimeout(timeout);
            resolve();
        });
    });
}

/**
 * A mutation that creates a file, shares it, logs the share and shows the outcome. `createFile` returns null to cancel.
 * The mutation is pending only until the sheet is open, because iOS may never report a result. The result is still
 * handled after that, and after the caller has unmounted.
 */
export function useFileShare<Input>(
    createFile: (context: OperationContext, input: Input) => Promise<OutgoingFile | null>,
    errorTitle: string
) {
    const context = useOperationContext();
    const logging = useOperation(logShareWithFeedback, 'Shared, but not in the share log yet');

    // Not a mutation: react-query keeps a timer running for as long as an unobserved mutation is pending.
    function shareAndLog(file: OutgoingFile): Promise<void> {
        return shareFile(context, file).then(
            (share) => {
                if (share) logging.mutate(share);
            },
            (error) => showError(error, errorTitle)
        );
    }

    return useMutation({
        async mutationFn(input: Input) {
            const file = await createFile(context, input);

            if (file) await waitUntilSettled(shareAndLog(file), SHEET_OPENING_TIMEOUT_MS);
        },
        onError: (error) => showError(error, errorTitle),
    });
}
