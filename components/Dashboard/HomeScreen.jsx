import { useLayout } from '../../hooks/layout';
import { useDeviceMode, useIsOwner } from '../../hooks/session';
import UnreadAlertBanner from '../Alerts/UnreadAlertBanner';
import PoolState from '../PoolState';
import Screen from '../Screen';
import StatusBanners from '../StatusBanners';
import KioskHeader from './KioskHeader';
import PhoneHeader from './PhoneHeader';
import StackedDashboard from './StackedDashboard';
import WideDashboard from './WideDashboard';

export default function HomeScreen() {
    const { isWide } = useLayout();
    const isOwner = useIsOwner();
    return (
        <Screen header={useDeviceMode() === 'kiosk' ? <KioskHeader /> : <PhoneHeader />} banners={<StatusBanners />}>
            {isOwner && <UnreadAlertBanner />}
            <PoolState>{isWide ? <WideDashboard /> : <StackedDashboard />}</PoolState>
        </Screen>
    );
}
