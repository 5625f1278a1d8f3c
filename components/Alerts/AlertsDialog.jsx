import { AlertIcon, BellIcon } from '../../constants/icons';
import { COLORS } from '../../constants/theme';
import { markAlertsRead, useAlerts } from '../../hooks/alerts';
import { useStatus } from '../../hooks/status';
import { t } from '../../locales';
import { joinParts } from '../../utils/text';
import { formatDayAndTime } from '../../utils/time';
import Card from '../Card';
import Dialog from '../Dialog';
import EmptyState from '../EmptyState';
import ItemSummary from '../ItemSummary';
import QueryState from '../QueryState';
import ScrollArea from '../ScrollArea';
import Text from '../Text';

function renderAlerts(alerts, offsetMinutes) {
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
                        subtitle={joinParts(!read && t('alerts.new'), formatDayAndTime(at, offsetMinutes))}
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
    const { controller } = useStatus();

    function handleClose() {
        const newestUnreadAlert = alertsQuery.data?.find((alert) => !alert.read);
        if (newestUnreadAlert) {
            markAlertsRead(newestUnreadAlert.id);
        }
        onClose();
    }

    return (
        <Dialog title={t('alerts.title')} onClose={handleClose}>
            <QueryState query={alertsQuery}>
                {(alerts) => renderAlerts(alerts, controller?.utcOffsetMinutes)}
            </QueryState>
        </Dialog>
    );
}
