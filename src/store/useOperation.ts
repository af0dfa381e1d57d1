import { useMutation, useQueryClient } from '@tanstack/react-query';

import type { OperationContext } from '../operations/context';
import { showError } from './errorStore';
import { useOperationContext } from './session';
import { refreshStoredQueries } from './storedQuery';

/** The `mutationKey` of every operation, for observers such as sync. */
export const OPERATION_MUTATION_KEY = ['operation'];

/**
 * Wraps a write in a mutation that settles after the stored queries are refreshed. A failure opens the error dialog
 * with `errorTitle`; pass null to render `mutation.error` inline instead.
 */
export function useOperation<Result, Input = void>(
    operation: (context: OperationContext, input: Input) => Promise<Result>,
    errorTitle: string | null
) {
    const context = useOperationContext();
    const queryClient = useQueryClient();

    return useMutation({
        mutationKey: OPERATION_MUTATION_KEY,
        mutationFn: (input: Input) => operation(context, input),
        onError: (error) => {
            if (errorTitle) showError(error, errorTitle);
        },
        onSettled: () => refreshStoredQueries(queryClient),
    });
}
