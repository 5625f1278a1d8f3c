import { useState } from 'react';
import { AUTO_LOCK_MINUTES } from '../../common/limits';
import { KeyIcon, SignOutIcon, TimerIcon } from '../../constants/icons';
import { useIsOffline } from '../../hooks/connection';
import { showToast } from '../../hooks/feedback';
import { changeOwnerPin } from '../../hooks/kiosk';
import { signOutKiosk } from '../../hooks/session';
import { t } from '../../locales';
import { formatDuration } from '../../utils/time';
import ConfirmButton from '../ConfirmButton';
import ListRow from '../ListRow';
import NewPinDialog from '../PinPad/NewPinDialog';
import Section from '../Section';
import Stepper from '../Stepper';

export default function SecuritySettings({ settings, updateSettings }) {
    const isOffline = useIsOffline();
    const [isChangingPin, setIsChangingPin] = useState(false);

    function stepAutoLock(direction) {
        const autoLockMinutes = settings.autoLockMinutes + direction;
        if (autoLockMinutes >= AUTO_LOCK_MINUTES.min && autoLockMinutes <= AUTO_LOCK_MINUTES.max) {
            updateSettings({ autoLockMinutes });
        }
    }

    async function submitPin(ownerPin) {
        await changeOwnerPin(ownerPin);
        setIsChangingPin(false);
        showToast(t('pin.changed'), 'success');
    }

    return (
        <Section title={t('settings.security')}>
            <ListRow icon={TimerIcon} title={t('settings.autoLock')} subtitle={t('settings.autoLockHint')}>
                <Stepper
                    label={t('settings.autoLock')}
                    text={formatDuration(settings.autoLockMinutes)}
                    disabled={isOffline}
                    onStep={stepAutoLock}
                />
            </ListRow>
            <ListRow
                icon={KeyIcon}
                title={t('settings.changePin')}
                disabled={isOffline}
                onPress={() => setIsChangingPin(true)}
            />
            <ConfirmButton textKey="settings.signOut" icon={SignOutIcon} onConfirm={signOutKiosk} />
            {isChangingPin && <NewPinDialog onSubmit={submitPin} onClose={() => setIsChangingPin(false)} />}
        </Section>
    );
}
