import { useState } from 'react';
import { BellIcon } from '../../constants/icons';
import { useLayout } from '../../hooks/layout';
import { t } from '../../locales';
import AlertsDialog from '../Alerts/AlertsDialog';
import Button from '../Button';
import Columns from '../Columns';
import PoolState from '../PoolState';
import Screen from '../Screen';
import SegmentedControl from '../SegmentedControl';
import ActivityLog from './ActivityLog';
import TemperatureHistory from './TemperatureHistory';

const VIEWS = ['log', 'temperatures'];

export default function ActivityScreen({ hasBackButton }) {
    const { isWide } = useLayout();
    const [view, setView] = useState('log');
    const [areAlertsOpen, setAreAlertsOpen] = useState(false);
    return (
        <Screen
            title={t('navigation.activity')}
            hasBackButton={hasBackButton}
            action={<Button icon={BellIcon} label={t('alerts.title')} onPress={() => setAreAlertsOpen(true)} />}
        >
            <PoolState>
                {!isWide && (
                    <SegmentedControl
                        label={t('navigation.activity')}
                        options={VIEWS.map((value) => ({ value, label: t(`activity.views.${value}`) }))}
                        value={view}
                        onChange={setView}
                    />
                )}
                <Columns>
                    {(isWide || view === 'temperatures') && <TemperatureHistory />}
                    {(isWide || view === 'log') && <ActivityLog />}
                </Columns>
            </PoolState>
            {areAlertsOpen && <AlertsDialog onClose={() => setAreAlertsOpen(false)} />}
        </Screen>
    );
}
