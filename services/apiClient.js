import { create as createAxios } from 'axios';
import Constants from 'expo-constants';
import { AppError } from '../common/AppError';
import { MINUTE_MS, SECOND_MS } from '../common/durations';
import { useConnectionStore } from './connectionStore';
import { refreshResource } from './queryClient';
import { getRequestToken, handleInvalidToken } from './sessionStore';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const LONG_REQUEST_TIMEOUT_MS = 15 * MINUTE_MS;

const httpClient = createAxios({ timeout: REQUEST_TIMEOUT_MS });

/** Without `apiUrl` or a configured address, the web build uses the server that served it. */
export function configureApiUrl(apiUrl) {
    httpClient.defaults.baseURL = apiUrl ?? Constants.expoConfig?.extra?.apiUrl ?? globalThis.location?.origin;
}

export function getApiUrl() {
    return httpClient.defaults.baseURL;
}

function convertToAppError(cause) {
    if (!cause.response) {
        return new AppError('network', { cause });
    }
    // A reverse proxy's error page has no `error` object.
    const { code = 'unavailable', ...details } = cause.response.data?.error ?? {};
    return new AppError(code, { ...details, cause });
}

async function sendRequest({ token = getRequestToken(), ...config }) {
    try {
        const headers = token ? { Authorization: `Bearer ${token}` } : {};
        const response = await httpClient.request({ ...config, headers });
        return response.data;
    } catch (cause) {
        const error = convertToAppError(cause);
        if (error.code === 'unauthorized') {
            handleInvalidToken(token);
        } else if (error.code === 'subscription_required') {
            refreshResource('entitlement');
        }
        throw error;
    }
}

/** For routes that wait on slow equipment. The live channel's heartbeat, not the timeout, detects a dead server. */
async function sendLongRunningRequest(config) {
    const abortController = new AbortController();
    const unsubscribe = useConnectionStore.subscribe(({ state }) => {
        if (state === 'offline') {
            abortController.abort();
        }
    });
    const { signal } = abortController;
    return sendRequest({ ...config, signal, timeout: LONG_REQUEST_TIMEOUT_MS }).finally(unsubscribe);
}

/** Each method resolves to the response body or rejects with an AppError. `config.token` overrides the token. */
export const api = {
    get: (url, config) => sendRequest({ method: 'get', url, ...config }),
    post: (url, data, config) => sendRequest({ method: 'post', url, data, ...config }),
    put: (url, data) => sendRequest({ method: 'put', url, data }),
    patch: (url, data) => sendRequest({ method: 'patch', url, data }),
    delete: (url, config) => sendRequest({ method: 'delete', url, ...config }),
    postLongRunning: (url, data, config) => sendLongRunningRequest({ method: 'post', url, data, ...config }),
    deleteLongRunning: (url, data) => sendLongRunningRequest({ method: 'delete', url, data }),
};
