import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '../common/durations';
import { ACTIVITY_PAGE_SIZE } from '../common/limits';
import { api } from '../services/apiClient';
import { usePool } from './pool';

const PAGE_SIZE = ACTIVITY_PAGE_SIZE.default;
const HISTORY_REFRESH_MS = 5 * MINUTE_MS;

export function useActivity({ heatOnly }) {
    const { controllerId } = usePool();
    const params = { controllerId, limit: PAGE_SIZE, heatOnly: heatOnly || undefined };
    return useInfiniteQuery({
        queryKey: ['activity', params],
        queryFn: ({ pageParam }) => api.get('/activity', { params: { ...params, before: pageParam } }),
        initialPageParam: undefined,
        getNextPageParam: (entries) => (entries.length === PAGE_SIZE ? entries.at(-1).id : undefined),
        select: ({ pages }) => pages.flat(),
        gcTime: 0,
    });
}

/** `range` is `day` or `week`. */
export function useTemperatureHistory(range) {
    const { controllerId } = usePool();
    return useQuery({
        queryKey: ['history', controllerId, range],
        queryFn: () => api.get(`/controllers/${controllerId}/history`, { params: { range } }),
        staleTime: 0,
        refetchInterval: HISTORY_REFRESH_MS,
    });
}
