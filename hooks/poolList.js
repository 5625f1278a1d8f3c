import { useQuery } from '@tanstack/react-query';
import { api } from '../services/apiClient';
import { usePool } from './pool';

/** Queries a list whose items belong to the current controller. */
export function usePoolList({ resource, path }) {
    const { controllerId } = usePool();
    return useQuery({
        queryKey: [resource, controllerId],
        queryFn: () => api.get(path, { params: { controllerId } }),
        enabled: controllerId !== undefined,
        // The lock screen needs its tiles after a long unlocked session, even if the network is down by then.
        gcTime: Infinity,
    });
}
