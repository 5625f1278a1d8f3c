import { AlertIcon, FreezeIcon, OfflineIcon, ServiceIcon } from '../constants/icons';
import { COLORS } from '../constants/theme';
import { useStatus } from '../hooks/status';
import { t } from '../locales';
import { describeOfflineController } from '../utils/equipmentText';
import Banner from './Banner';
import NetworkBanner from './NetworkBanner';

export default function StatusBanners() {
    const { controller, isSynced } = useStatus();
    if (!isSynced || !controller) {
        return <NetworkBanner />;
    }
    const { online, serviceMode, freezeProtection, notice } = controller;
    return (
        <>
            {!online && <Banner icon={OfflineIcon} accent={COLORS.heat} {...describeOfflineController(controller)} />}
            {online && serviceMode && (
                <Banner icon={ServiceIcon} accent={COLORS.light} {...t('connection.serviceMode')} />
            )}
            {online && freezeProtection && (
                <Banner icon={FreezeIcon} accent={COLORS.water} {...t('connection.freezeProtection')} />
            )}
            {online && notice && (
                <Banner icon={AlertIcon} accent={COLORS.light} {...t(`connection.notices.${notice}`)} />
            )}
        </>
    );
}
