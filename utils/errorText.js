import { t } from '../locales';

export function getErrorMessage({ code = 'internal', message }) {
    // The server's message for `invalid_input` names the violated rule.
    return code === 'invalid_input' ? message : t(`errors.${code}`, { defaultValue: message });
}

export function describeFailedOutcome({ code, itemCount, failedCount, failedNames }) {
    if (failedCount > 0) {
        return t('scenes.partialFailure', { failedCount, count: itemCount, names: failedNames.join(', ') });
    }
    return getErrorMessage({ code: code ?? 'controller_timeout' });
}
