import { useState } from 'react';
import { BellIcon } from '../../constants/icons';
import { t } from '../../locales';
import AlertsDialog from '../Alerts/AlertsDialog';
import Button from '../Button';
import Panes from '../Panes';
import PoolState from '../PoolState';
import Screen from '../Screen';
import ActivityLog from './ActivityLog';
import TemperatureHistory from './TemperatureHistory';

export default function ActivityScreen({ hasBackButton }) {
    const [areAlertsOpen, setAreAlertsOpen] = useState(false);
    return (
        <Screen
            title={t('navigation.activity')}
            hasBackButton={hasBackButton}
            action={<Button icon={BellIcon} label={t('alerts.title')} onPress={() => setAreAlertsOpen(true)} />}
        >
            <PoolState>
                <Panes
                    label={t('navigation.activity')}
                    panes={[
                        { label: t('activity.views.log'), content: <ActivityLog /> },
                        { label: t('activity.views.temperatures'), content: <TemperatureHistory /> },
                    ]}
                />
            </PoolState>
            {areAlertsOpen && <AlertsDialog onClose={() => setAreAlertsOpen(false)} />}
        </Screen>
    );
}
