import { Suspense, useEffect, useRef, useState } from 'react';
import { MINUTE_MS } from '../../common/durations';
import { useIdleTimeout } from '../../hooks/idle';
import { usePinLockoutSeconds } from '../../hooks/kiosk';
import { endPinSession, verifyPin } from '../../hooks/pinSession';
import { t } from '../../locales';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import { ForgotPinForm } from '../deferred';
import Dialog from '../Dialog';
import LoadingState from '../LoadingState';
import ScrollArea from '../ScrollArea';
import PinPad from './PinPad';

const CLOSE_AFTER_IDLE_MS = 2 * MINUTE_MS;

/** Passes the verified PIN's session to `onSession`, whose error, if it throws one, shows on the pad. */
export default function PinDialog({ title, onSession, onClose }) {
    const [isResettingPin, setIsResettingPin] = useState(false);
    const lockoutSeconds = usePinLockoutSeconds();
    const lockoutMessage = lockoutSeconds > 0 ? t('pin.lockout', { seconds: lockoutSeconds }) : null;
    const isOpenRef = useRef(true);
    useIdleTimeout(CLOSE_AFTER_IDLE_MS, onClose);

    useEffect(() => {
        isOpenRef.current = true;
        return () => {
            isOpenRef.current = false;
        };
    }, []);

    // A reply that arrives after Cancel must not unlock a panel that its user has left.
    function handleSession(pinSession) {
        return isOpenRef.current ? onSession(pinSession) : endPinSession(pinSession);
    }

    if (isResettingPin && !lockoutMessage) {
        return (
            <Dialog title={t('pin.resetTitle')} width={460} onClose={onClose}>
                <Suspense fallback={<LoadingState />}>
                    <ForgotPinForm onSession={handleSession} onCancel={() => setIsResettingPin(false)} />
                </Suspense>
            </Dialog>
        );
    }
    return (
        <Dialog title={title} width={380} hasHeader={false} onClose={onClose}>
            <ScrollArea>
                <PinPad
                    key={Boolean(lockoutMessage)}
                    title={title}
                    lockoutMessage={lockoutMessage}
                    onSubmit={async (pin) => handleSession(await verifyPin(pin))}
                />
                <ButtonRow justifyContent="space-around">
                    <Button
                        variant="quiet"
                        label={t('pin.forgot')}
                        disabled={Boolean(lockoutMessage)}
                        onPress={() => setIsResettingPin(true)}
                    />
                    <Button variant="quiet" label={t('common.cancel')} onPress={onClose} />
                </ButtonRow>
            </ScrollArea>
        </Dialog>
    );
}
