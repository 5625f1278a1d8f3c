import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { api } from '../services/apiClient';
import { refreshResource } from '../services/queryClient';
import { usePoolList } from './poolList';
import { deleteItem, saveItem, useAction, useRun } from './resource';

const SCHEDULES = { resource: 'heatSchedules', path: '/heat-schedules' };

export function useHeatSchedules() {
    return usePoolList(SCHEDULES);
}

/** Queries the server's estimate for an unsaved schedule. `draft` is null while the form is incomplete. */
export function useHeatEstimate(draft) {
    return useQuery({
        queryKey: ['heatEstimate', draft],
        queryFn: () => api.post(`${SCHEDULES.path}/estimate`, draft),
        enabled: draft !== null,
        placeholderData: keepPreviousData,
        gcTime: 0,
    });
}

export function useHeatStart() {
    return useRun((scheduleId) => api.postLongRunning(`${SCHEDULES.path}/${scheduleId}/run`));
}

export function useHeatStop() {
    return useRun((runId) => api.postLongRunning(`/heat-runs/${runId}/stop`));
}

export function useHeatSkip() {
    return useAction(async ({ id, skip }) => {
        await api.post(`${SCHEDULES.path}/${id}/skip`, { skip });
        await refreshResource(SCHEDULES.resource);
    });
}

export function saveHeatSchedule(schedule) {
    return saveItem(SCHEDULES, schedule);
}

export function deleteHeatSchedule(id) {
    return deleteItem(SCHEDULES, id);
}
