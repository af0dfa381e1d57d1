import { type QueryClient, queryOptions } from '@tanstack/react-query';
import type { EntityManager } from 'typeorm';

import type { OperationContext } from '../operations/context';

export const STORED_QUERY_KEY = 'stored';

/** Options for a database read that is refreshed after every operation. */
export function createStoredQuery<Result>(
    { database }: OperationContext,
    key: string[],
    readResult: (manager: EntityManager) => Promise<Result>
) {
    return queryOptions({ queryKey: [STORED_QUERY_KEY, ...key], queryFn: () => database.read(readResult) });
}

/** Includes the queries without a mounted screen, so that no screen opens on outdated data. */
export function refreshStoredQueries(queryClient: QueryClient): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: [STORED_QUERY_KEY], refetchType: 'all' });
}
