// Query and mutation patterns that the resource hooks share.
import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { api } from '../services/apiClient';
import { requestConfirmation, showErrorToast, showToast } from '../services/feedbackStore';
import { queryClient, refreshResource } from '../services/queryClient';
import { describeFailedOutcome } from '../utils/errorText';

const SUCCESS_DISPLAY_MS = 2500;

/** Creates the item, or updates it if it has an `id`, and refreshes the lists of `resource`. */
export async function saveItem({ resource, path }, { id, ...fields }) {
    const savedItem = await (id ? api.patch(`${path}/${id}`, fields) : api.post(path, fields));
    queryClient.setQueriesData({ queryKey: [resource] }, (items) =>
        items?.map((item) => (item.id === id ? savedItem : item)),
    );
    refreshResource(resource);
    return savedItem;
}

/** Deleting a schedule, kiosk or controller first ends its heat runs, which can take minutes. */
export async function deleteItem({ resource, path }, id) {
    const response = await api.deleteLongRunning(`${path}/${id}`);
    queryClient.setQueriesData({ queryKey: [resource] }, (items) => items?.filter((item) => item.id !== id));
    refreshResource(resource);
    return response;
}

/** A mutation whose failure is shown as a toast. */
export function useAction(action) {
    return useMutation({ mutationFn: (variables) => action(variables), onError: showErrorToast });
}

/** An action that runs only after the user accepts `confirmation`, which is `{ title, message, confirmLabel }`. */
export function useConfirmedAction(confirmation, action) {
    const { mutate, isPending } = useAction(action);

    async function start() {
        if (await requestConfirmation(confirmation)) {
            mutate();
        }
    }

    return { start, isPending };
}

/** Tracks a request that resolves to an outcome. `state` is `idle`, `running`, or briefly `done`. */
export function useRun(requestOutcome) {
    const { mutate, reset, data, isPending, variables } = useAction(async (runVariables) => {
        const outcome = await requestOutcome(runVariables);
        if (outcome.result !== 'ok') {
            showToast(describeFailedOutcome(outcome), 'error');
        }
        return outcome;
    });
    const isDone = data?.result === 'ok';

    useEffect(() => {
        if (isDone) {
            const timer = setTimeout(reset, SUCCESS_DISPLAY_MS);
            return () => clearTimeout(timer);
        }
    }, [isDone, reset]);

    const settledState = isDone ? 'done' : 'idle';
    return { start: mutate, state: isPending ? 'running' : settledState, variables };
}

/** Edits a settings object. Updates are sent in order, and `settings` includes those still in flight. */
export function useSettings(queryOptions, path) {
    const { queryKey } = queryOptions;
    const query = useQuery(queryOptions);
    const { mutate } = useMutation({
        mutationKey: queryKey,
        scope: { id: path },
        mutationFn: (changes) => api.patch(path, changes),
        onSuccess: async (settings) => {
            await queryClient.cancelQueries({ queryKey });
            queryClient.setQueryData(queryKey, settings);
        },
        onError: showErrorToast,
    });
    const pendingChanges = useMutationState({
        filters: { mutationKey: queryKey, status: 'pending' },
        select: (mutation) => mutation.state.variables,
    });
    return { query, settings: Object.assign({}, query.data, ...pendingChanges), updateSettings: mutate };
}
