import { Op } from 'sequelize';
import { DAY_MS } from '../../common/durations.js';
import { formatZonedTime } from './zonedTime.js';

const MAX_LISTED_ALERTS = 100;
const DELIVERY_RETRY_PERIOD_MS = DAY_MS;

/** `sendPush({ token, platform, title, message })` is handed in; without it alerts go by e-mail and in the app only. */
export function createAlertService({ database, clock, live, tasks, mailer, sendPush, equipment }) {
    const { Account, Alert, PushRegistration, Token } = database;
    const deliveringAlertIds = new Set();

    async function deliverEmail(alert) {
        const { email } = await Account.findByPk(alert.accountId, { rejectOnEmpty: true });
        await mailer.sendMail({ to: email, subject: `Lanai: ${alert.title}`, paragraphs: [alert.message] });
        await Alert.update({ emailPending: false }, { where: { id: alert.id } });
    }

    async function deliverPush({ id, accountId, title, message }) {
        const registrations = await PushRegistration.findAll({ where: { accountId } });
        const deliveries = registrations.map(async ({ token, platform }) =>
            sendPush({ token, platform, title, message }),
        );
        // One device is enough: retrying for a dead token would repeat the alert on the others.
        if (deliveries.length > 0) {
            await Promise.any(deliveries);
        }
        await Alert.update({ pushPending: false }, { where: { id } });
    }

    async function deliverAlert(alertId) {
        if (deliveringAlertIds.has(alertId)) {
            return;
        }
        deliveringAlertIds.add(alertId);
        try {
            const alert = await Alert.findByPk(alertId);
            await Promise.all([
                alert?.emailPending && tasks.track('e-mail an alert', deliverEmail(alert)),
                alert?.pushPending && sendPush && tasks.track('push an alert', deliverPush(alert)),
            ]);
        } finally {
            deliveringAlertIds.delete(alertId);
        }
    }

    /** Stores an alert and starts its delivery. A repeated `deduplicationKey` does nothing. */
    async function raiseAlert({ accountId, controllerId, kind, title, message, deduplicationKey }) {
        const account = await Account.findByPk(accountId, { rejectOnEmpty: true });
        const delivery = { emailPending: account.emailAlerts, pushPending: account.pushAlerts && Boolean(sendPush) };
        const [alert] = await Alert.bulkCreate(
            [{ accountId, controllerId, kind, title, message, deduplicationKey, at: clock.now(), ...delivery }],
            { ignoreDuplicates: true },
        );
        if (alert.id) {
            live.announceChange(accountId, 'alerts');
            tasks.track('deliver an alert', deliverAlert(alert.id));
        }
    }

    async function retryDeliveries() {
        const pendingAlerts = await Alert.findAll({
            attributes: ['id'],
            where: {
                [Op.or]: { emailPending: true, pushPending: true },
                at: { [Op.gt]: new Date(clock.now() - DELIVERY_RETRY_PERIOD_MS) },
            },
            order: ['id'],
        });
        for (const { id } of pendingAlerts) {
            await deliverAlert(id);
        }
    }

    async function listAlerts(accountId) {
        const alerts = await Alert.findAll({
            attributes: ['id', 'kind', 'title', 'message', 'controllerId', 'at', 'read'],
            where: { accountId },
            order: [['id', 'DESC']],
            limit: MAX_LISTED_ALERTS,
            raw: true,
        });
        return alerts.map((alert) => {
            const controller =
                equipment.findController(alert.controllerId) ?? equipment.listAccountControllers(accountId)[0];
            return { ...alert, at: formatZonedTime(alert.at, controller?.timeZone) };
        });
    }

    async function markAlertsRead(accountId, throughId) {
        await Alert.update({ read: true }, { where: { accountId, read: false, id: { [Op.lte]: throughId } } });
        live.announceChange(accountId, 'alerts');
    }

    function deleteAlertsBefore(time) {
        return Alert.destroy({ where: { at: { [Op.lt]: new Date(time) } } });
    }

    async function registerPushToken({ accountId, tokenId, kioskId }, { token, platform }) {
        const where = kioskId ? { kioskId, kind: 'kiosk' } : { id: tokenId };
        const deviceToken = await Token.findOne({ where, rejectOnEmpty: true });
        await PushRegistration.destroy({ where: { token, deviceTokenId: { [Op.ne]: deviceToken.id } } });
        await PushRegistration.upsert({ deviceTokenId: deviceToken.id, accountId, token, platform });
    }

    return { raiseAlert, retryDeliveries, listAlerts, markAlertsRead, deleteAlertsBefore, registerPushToken };
}
