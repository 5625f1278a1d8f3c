import { t } from '../locales';
import { requestConfirmation, useFeedbackStore } from '../services/feedbackStore';

export { answerConfirmation, dismissToast, showToast } from '../services/feedbackStore';

export function useToast() {
    return useFeedbackStore((feedback) => feedback.toast);
}

export function useConfirmation() {
    return useFeedbackStore((feedback) => feedback.confirmation);
}

export function warnIfHeatLeftOn({ heatLeftOn }) {
    if (heatLeftOn.length > 0) {
        requestConfirmation({
            title: t('heat.leftOnTitle'),
            message: t('heat.leftOnMessage', { names: heatLeftOn.join(', ') }),
            cancelLabel: t('common.ok'),
        });
    }
}
