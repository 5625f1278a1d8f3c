import { useState } from 'react';
import { AppError } from '../common/AppError';
import { endPinSession } from './pinSession';

/**
 * `runAsOwner(task)` asks for the owner PIN, calls `task` with that session's token and ends the session, all without
 * unlocking the panel. `pinDialogProps` is set while the PIN is awaited.
 */
export function useOwnerApproval() {
    const [request, setRequest] = useState(null);

    async function runAsOwner(task) {
        const pinSession = await new Promise((resolve) => setRequest({ resolve }));
        setRequest(null);
        if (pinSession) {
            await task(pinSession.token).finally(() => endPinSession(pinSession));
        }
    }

    function handleSession(pinSession) {
        if (pinSession.role !== 'owner') {
            endPinSession(pinSession);
            throw new AppError('forbidden');
        }
        request.resolve(pinSession);
    }

    return {
        runAsOwner,
        pinDialogProps: request && { onSession: handleSession, onClose: () => request.resolve(null) },
    };
}
