import { QueryClient } from '@tanstack/react-query';

/** `networkMode: 'always'` keeps local queries and mutations running while the device is offline. */
export function createQueryClient(): QueryClient {
    return new QueryClient({
        defaultOptions: {
            queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: Infinity },
            mutations: { networkMode: 'always', gcTime: 0 },
        },
    });
}
