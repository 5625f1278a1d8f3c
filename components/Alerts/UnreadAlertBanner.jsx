import { useState } from 'react';
import { BellIcon } from '../../constants/icons';
import { COLORS, MIN_TARGET_SIZE } from '../../constants/theme';
import { useAlerts } from '../../hooks/alerts';
import { t } from '../../locales';
import Banner from '../Banner';
import Button from '../Button';
import AlertsDialog from './AlertsDialog';

export default function UnreadAlertBanner() {
    const { data: alerts = [] } = useAlerts();
    const [isDialogOpen, setIsDialogOpen] = useState(false);
    const [newestAlert, ...olderAlerts] = alerts.filter((alert) => !alert.read);
    return (
        <>
            {newestAlert && (
                <Banner
                    icon={BellIcon}
                    accent={COLORS.light}
                    title={newestAlert.title}
                    detail={olderAlerts.length > 0 && t('alerts.more', { count: olderAlerts.length })}
                >
                    <Button
                        variant="link"
                        label={t('alerts.view')}
                        height={MIN_TARGET_SIZE}
                        onPress={() => setIsDialogOpen(true)}
                    />
                </Banner>
            )}
            {isDialogOpen && <AlertsDialog onClose={() => setIsDialogOpen(false)} />}
        </>
    );
}
