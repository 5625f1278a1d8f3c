import { create } from 'zustand';
import { getErrorMessage } from '../utils/errorText';

export const useFeedbackStore = create(() => ({ toast: null, confirmation: null }));

let toastCount = 0;

/** `tone` is `info`, `success` or `error`. */
export function showToast(message, tone = 'info') {
    toastCount += 1;
    useFeedbackStore.setState({ toast: { id: toastCount, message, tone } });
}

export function showErrorToast(error) {
    showToast(getErrorMessage(error), 'error');
}

export function dismissToast() {
    useFeedbackStore.setState({ toast: null });
}

export function answerConfirmation(isConfirmed) {
    const { confirmation } = useFeedbackStore.getState();
    useFeedbackStore.setState({ confirmation: null });
    confirmation?.resolve(isConfirmed);
}

/** Resolves to whether the user confirmed. `options` is `{ title, message, confirmLabel?, cancelLabel? }`. */
export function requestConfirmation(options) {
    answerConfirmation(false);
    return new Promise((resolve) => useFeedbackStore.setState({ confirmation: { ...options, resolve } }));
}
