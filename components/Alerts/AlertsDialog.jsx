import { AlertIcon, BellIcon } from '../../constants/icons';
import { COLORS } from '../../constants/theme';
import { markAlertsRead, useAlerts } from '../../hooks/alerts';
import { t } from '../../locales';
import { joinParts } from '../../utils/text';
import { formatPoolDayAndTime } from '../../utils/time';
import Card from '../Card';
import Dialog from '../Dialog';
import EmptyState from '../EmptyState';
import ItemSummary from '../ItemSummary';
import QueryState from '../QueryState';
import ScrollArea from '../ScrollArea';
import Text from '../Text';

function renderAlerts(alerts) {
    if (alerts.length === 0) {
        return <EmptyState icon={BellIcon} title={t('alerts.emptyTitle')} message={t('alerts.emptyMessage')} />;
    }
    return (
        <ScrollArea>
            {alerts.map(({ id, title, message, at, read }) => (
                <Card key={id}>
                    <ItemSummary
                        icon={AlertIcon}
                        accent={read ? null : COLORS.light}
                        title={title}
                        subtitle={joinParts(!read && t('alerts.new'), formatPoolDayAndTime(at))}
                    />
                    <Text variant="caption">{message}</Text>
                </Card>
            ))}
        </ScrollArea>
    );
}

/** Closing the dialog marks its alerts as read. */
export default function AlertsDialog({ onClose }) {
    const alertsQuery = useAlerts();

    function handleClose() {
        const newestUnreadAlert = alertsQuery.data?.find((alert) => !alert.read);
        if (newestUnreadAlert) {
            markAlertsRead(newestUnreadAlert.id);
        }
        onClose();
    }

    return (
        <Dialog title={t('alerts.title')} onClose={handleClose}>
            <QueryState query={alertsQuery}>{renderAlerts}</QueryState>
        </Dialog>
    );
}
