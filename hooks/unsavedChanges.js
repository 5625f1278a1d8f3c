import { useEffect, useId } from 'react';
import { t } from '../locales';
import { requestConfirmation } from '../services/feedbackStore';

const dirtyFormIds = new Set();

export function useUnsavedChanges(isDirty) {
    const formId = useId();

    useEffect(() => {
        if (isDirty) {
            dirtyFormIds.add(formId);
            return () => dirtyFormIds.delete(formId);
        }
    }, [formId, isDirty]);
}

/** Calls `onDiscard` at once if no open form has edits, and otherwise after the user agrees to lose them. */
export async function confirmDiscard(onDiscard) {
    const isConfirmed =
        dirtyFormIds.size === 0 ||
        (await requestConfirmation({
            title: t('common.discardTitle'),
            message: t('common.discardMessage'),
            confirmLabel: t('common.discard'),
            cancelLabel: t('common.keepEditing'),
        }));
    if (isConfirmed) {
        onDiscard();
    }
}
