import { create } from 'zustand';
import { AppError } from '../common/AppError';
import { COMMAND_TIMEOUT_MS } from '../common/limits';
import { api } from './apiClient';
import { showErrorToast } from './feedbackStore';

const DEBOUNCE_MS = 500;

/** Unconfirmed commands, oldest first. Controls show their `changes` on top of the reported status. */
export const useCommandStore = create(() => ({ commands: [] }));

// One timer for each request id: the debounce before sending, then the confirmation deadline.
const timers = new Map();
// A request that is still in flight when its command is reverted must not reach the server afterwards.
const abortControllers = new Map();

function getCommands() {
    return useCommandStore.getState().commands;
}

function startTimer(requestId, delayMs, onTimeout) {
    clearTimeout(timers.get(requestId));
    timers.set(requestId, setTimeout(onTimeout, delayMs));
}

function updateCommand(requestId, state) {
    const commands = getCommands().map((command) =>
        command.requestId === requestId ? { ...command, state } : command,
    );
    useCommandStore.setState({ commands });
}

function removeCommand(requestId) {
    clearTimeout(timers.get(requestId));
    timers.delete(requestId);
    useCommandStore.setState({ commands: getCommands().filter((command) => command.requestId !== requestId) });
}

function failCommand(requestId, error) {
    const command = getCommands().find((candidate) => candidate.requestId === requestId);
    if (command) {
        removeCommand(requestId);
        abortControllers.get(requestId)?.abort();
        showErrorToast(error.code === 'controller_timeout' ? new AppError(command.timeoutCode) : error);
    }
}

function startDeadline(requestId, timeoutMs) {
    startTimer(requestId, timeoutMs, () => failCommand(requestId, new AppError('controller_timeout')));
}

async function postCommand({ requestId, targetType, targetId, changes }) {
    updateCommand(requestId, 'sent');
    startDeadline(requestId, COMMAND_TIMEOUT_MS);
    const abortController = new AbortController();
    abortControllers.set(requestId, abortController);
    try {
        await api.post(
            '/commands',
            { requestId, targetType, targetId, ...changes },
            { signal: abortController.signal },
        );
    } catch (error) {
        failCommand(requestId, error);
    } finally {
        abortControllers.delete(requestId);
    }
}

function removeSupersededCommands(targetId, changes) {
    getCommands()
        .filter((command) => command.targetId === targetId)
        .filter((command) => Object.keys(command.changes).some((field) => field in changes))
        .forEach((command) => removeCommand(command.requestId));
}

/**
 * Shows `changes` at once and sends them after the render. Setpoints are debounced, so quick taps send one value.
 * `timeoutCode` is the error to show if the controller never confirms them.
 */
export function sendCommand(targetType, targetId, changes, timeoutCode = 'controller_timeout') {
    const requestId = `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
    const command = { requestId, targetType, targetId, changes, timeoutCode, state: 'unsent' };
    removeSupersededCommands(targetId, changes);
    useCommandStore.setState({ commands: [...getCommands(), command] });
    startTimer(requestId, 'setpoint' in changes ? DEBOUNCE_MS : 0, () => postCommand(command));
}

export async function flushUnsentCommands() {
    const unsentCommands = getCommands().filter((command) => command.state === 'unsent');
    await Promise.all(unsentCommands.map(postCommand));
}

export function handleCommandEvent({ requestId, state, code, timeoutMs }) {
    if (!timers.has(requestId)) {
        return;
    }
    if (state === 'working') {
        updateCommand(requestId, state);
        startDeadline(requestId, timeoutMs);
    } else if (state === 'ok') {
        removeCommand(requestId);
    } else {
        failCommand(requestId, new AppError(code ?? 'controller_timeout'));
    }
}

export function failAllCommands(error) {
    getCommands().forEach((command) => failCommand(command.requestId, error));
}

export function clearCommands() {
    getCommands().forEach((command) => removeCommand(command.requestId));
}
