import { Op } from 'sequelize';
import { AppError } from '../../common/AppError.js';
import { MAX_KIOSKS } from '../../common/limits.js';

export function getLockedForSeconds({ lockedUntil }, now) {
    return lockedUntil ? Math.max(0, Math.ceil((lockedUntil - now) / 1000)) : 0;
}

export function createKioskService({ database, clock, live, secrets, tokens, equipment, liveClients }) {
    const { Account, IssuedPin, KioskDevice, Token } = database;

    function describeKiosk(kiosk) {
        const { id, accountId, controllerId, name, tempUnit, autoLockMinutes, dimEnabled, dimStartHour, dimEndHour } =
            kiosk;
        const online = liveClients.isKioskOnline(id);
        return {
            id,
            accountId,
            controllerId,
            name,
            tempUnit,
            autoLockMinutes,
            dimEnabled,
            dimStartHour,
            dimEndHour,
            lockedForSeconds: getLockedForSeconds(kiosk, clock.now()),
            online,
            lastSeenAt: online ? new Date(clock.now()) : kiosk.lastSeenAt,
        };
    }

    /** Call it under the account lock. Refuses any PIN that a guest holds or once held. */
    async function hashOwnerPin(accountId, ownerPin, transaction) {
        const pinHash = secrets.hashPin(accountId, ownerPin);
        if (await IssuedPin.count({ where: { accountId, pinHash }, transaction })) {
            throw new AppError('pin_in_use', { field: 'ownerPin' });
        }
        return pinHash;
    }

    async function linkKiosk(principal, { controllerId, ownerPin, name }) {
        const { accountId, tokenId } = principal;
        const controller = equipment.getController(principal, controllerId);
        const linkedKiosk = await database.withAccountLock(accountId, async (transaction) => {
            await Token.findByPk(tokenId, { transaction, rejectOnEmpty: new AppError('unauthorized') });
            const kioskCount = await KioskDevice.count({ where: { accountId }, transaction });
            if (kioskCount >= MAX_KIOSKS) {
                throw new AppError('too_many_kiosks');
            }
            const account = await Account.findByPk(accountId, { transaction });
            const attributes = {
                accountId,
                controllerId,
                homeControllerId: controllerId,
                name: name ?? (kioskCount === 0 ? 'Wall panel' : `Wall panel ${kioskCount + 1}`),
                ownerPinHash: await hashOwnerPin(accountId, ownerPin, transaction),
                tempUnit: controller.state.tempUnit === 'C' ? 'C' : account.tempUnit,
                lastSeenAt: clock.now(),
            };
            const { id } = await KioskDevice.create(attributes, { transaction });
            const { token } = await tokens.issueToken({ kind: 'kiosk', accountId, kioskId: id }, transaction);
            await tokens.revokeTokens({ id: tokenId }, transaction);
            return { id, token };
        });
        live.announceChange(accountId, 'kiosks');
        return linkedKiosk;
    }

    async function listKiosks({ accountId }) {
        return (await KioskDevice.findAll({ where: { accountId }, order: ['createdAt'] })).map(describeKiosk);
    }

    async function getKiosk({ kioskId }) {
        return describeKiosk(await KioskDevice.findByPk(kioskId, { rejectOnEmpty: true }));
    }

    async function updateKiosk(principal, kioskId, { ownerPin, ...changes }) {
        const { accountId, tokenId } = principal;
        if (changes.controllerId) {
            equipment.getController({ accountId }, changes.controllerId);
        }
        const updatedKiosk = await database.withAccountLock(accountId, async (transaction) => {
            const kiosk = await KioskDevice.findOne({
                where: { id: kioskId, accountId },
                transaction,
                rejectOnEmpty: true,
            });
            if (ownerPin) {
                const ownerPinHash = await hashOwnerPin(accountId, ownerPin, transaction);
                kiosk.set({ ownerPinHash, failedAttempts: 0, lockedUntil: null });
                await tokens.revokeTokens({ kioskId, kind: 'owner', id: { [Op.ne]: tokenId } }, transaction);
            }
            return kiosk.set(changes).save({ transaction });
        });
        await tokens.restartIdleTime({ ...principal, autoLockMinutes: updatedKiosk.autoLockMinutes });
        await liveClients.reauthorizeKiosk(kioskId);
        live.announceChange(accountId, 'kiosk', 'kiosks');
        return describeKiosk(updatedKiosk);
    }

    return { hashOwnerPin, linkKiosk, listKiosks, getKiosk, updateKiosk };
}
