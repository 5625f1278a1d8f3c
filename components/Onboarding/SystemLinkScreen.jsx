import { useState } from 'react';
import { PhoneIcon } from '../../constants/icons';
import { COLORS } from '../../constants/theme';
import { useControllers } from '../../hooks/controllers';
import { linkKiosk } from '../../hooks/kiosk';
import { signOutAccount } from '../../hooks/session';
import { t } from '../../locales';
import Button from '../Button';
import EmptyState from '../EmptyState';
import NewPinDialog from '../PinPad/NewPinDialog';
import SystemRow from '../PoolSystems/SystemRow';
import QueryState from '../QueryState';
import Text from '../Text';
import OnboardingScreen from './OnboardingScreen';

export default function SystemLinkScreen() {
    const controllersQuery = useControllers();
    const [controllerId, setControllerId] = useState(null);

    function renderControllers(controllers) {
        if (controllers.length === 0) {
            return (
                <EmptyState icon={PhoneIcon} accent={COLORS.water} title={t('link.empty')}>
                    <Button
                        variant="primary"
                        label={t('common.retry')}
                        isLoading={controllersQuery.isFetching}
                        onPress={controllersQuery.refetch}
                    />
                </EmptyState>
            );
        }
        return (
            <>
                <Text tone="muted">{t('link.message')}</Text>
                {controllers.map((controller) => (
                    <SystemRow
                        key={controller.id}
                        controller={controller}
                        onPress={() => setControllerId(controller.id)}
                    />
                ))}
            </>
        );
    }

    return (
        <OnboardingScreen title={t('link.title')}>
            <QueryState query={controllersQuery}>{renderControllers}</QueryState>
            <Button variant="quiet" label={t('common.signOut')} onPress={signOutAccount} />
            {controllerId && (
                <NewPinDialog
                    onSubmit={(ownerPin) => linkKiosk({ controllerId, ownerPin })}
                    onClose={() => setControllerId(null)}
                />
            )}
        </OnboardingScreen>
    );
}
