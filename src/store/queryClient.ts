import { QueryClient } from '@tanstack/react-query';

/** `networkMode: 'always'` keeps local queries and mutations running while the device is offline. */
export function createQueryClient(): QueryClient {
    return new QueryClient({
        defaultOptions: {
            queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: Infinity },
            // `gcTime` is also the polling interval for a pending mutation whose screen has closed, so it must not be 0.
            mutations: { networkMode: 'always', gcTime: 1000 },
        },
    });
}
