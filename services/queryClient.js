import { notifyManager, QueryClient } from '@tanstack/react-query';

const MAX_QUERY_RETRIES = 2;
const TRANSIENT_ERROR_CODES = ['network', 'unavailable', 'internal'];

// A status patch must render before the `command` event that follows it removes the optimistic value.
notifyManager.setScheduler(queueMicrotask);

export const queryClient = new QueryClient({
    defaultOptions: {
        queries: {
            // The live channel reports every change, so data goes stale only by invalidation.
            staleTime: Infinity,
            networkMode: 'always',
            retry: (failureCount, error) =>
                failureCount < MAX_QUERY_RETRIES && TRANSIENT_ERROR_CODES.includes(error.code),
        },
        // Offline mutations fail instead of queueing. Their variables hold PINs and passwords, so none is cached.
        mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
});

/** Refetches every query whose key starts with `resource`. Requests in flight may predate the change. */
export async function refreshResource(resource) {
    const filters = { queryKey: [resource] };
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
}
