import { AppError } from '../../common/AppError.js';
import { GUEST_PIN_LENGTH, MAX_GUESTS } from '../../common/limits.js';
import { getAccessEnd, getGuestAccess, getLocalDate } from './guestAccess.js';
import { generateDigits } from './secrets.js';
import { formatZonedTime } from './zonedTime.js';

function checkDateOrder({ startsAt, expiresAt }) {
    if (startsAt && expiresAt && expiresAt < startsAt) {
        throw new AppError('date_order', { field: 'expiresAt' });
    }
}

const generateRandomPin = () => generateDigits(GUEST_PIN_LENGTH);

export function createGuestService({
    database,
    clock,
    live,
    secrets,
    tokens,
    equipment,
    generatePin = generateRandomPin,
}) {
    const { Guest, IssuedPin, KioskDevice, Token } = database;

    function describeGuests(principal, guests) {
        const timeZone = equipment.listControllers(principal)[0]?.timeZone ?? 'UTC';
        const today = getLocalDate(clock.now(), timeZone);
        return guests.map((guest) => {
            const { id, accountId, name, role, startsAt, expiresAt, revoked } = guest;
            const lastUsedAt = formatZonedTime(guest.lastUsedAt, timeZone);
            const access = getGuestAccess(guest, today);
            return { id, accountId, name, role, startsAt, expiresAt, revoked, lastUsedAt, access };
        });
    }

    /** Draws a PIN that no guest has ever held and that is no kiosk's owner PIN. */
    async function issuePin(accountId, transaction) {
        for (;;) {
            const pin = generatePin();
            const pinHash = secrets.hashPin(accountId, pin);
            const isTaken =
                (await IssuedPin.count({ where: { accountId, pinHash }, transaction })) ||
                (await KioskDevice.count({ where: { accountId, ownerPinHash: pinHash }, transaction }));
            if (!isTaken) {
                await IssuedPin.create({ accountId, pinHash }, { transaction });
                return { pin, pinHash };
            }
        }
    }

    /** Runs `writeGuest(transaction)`, which resolves to `{ guest, pin? }`, under the account lock. */
    async function saveGuest(principal, writeGuest) {
        const { guest, pin } = await database.withAccountLock(principal.accountId, writeGuest);
        live.announceChange(principal.accountId, 'guests');
        return { ...describeGuests(principal, [guest])[0], pin };
    }

    function getGuest({ accountId }, guestId, transaction) {
        return Guest.findOne({ where: { id: guestId, accountId }, transaction, rejectOnEmpty: true });
    }

    /** Ends the guest's open sessions, or moves their end, to match the guest's dates in each kiosk's time zone. */
    async function alignSessions(guest, transaction) {
        for (const session of await Token.findAll({ where: { guestId: guest.id }, transaction })) {
            const kiosk = await KioskDevice.findByPk(session.kioskId, { transaction });
            const { timeZone } = equipment.findController(kiosk.controllerId);
            if (getGuestAccess(guest, getLocalDate(clock.now(), timeZone)) === 'active') {
                await session.update({ accessEndsAt: getAccessEnd(guest, timeZone) }, { transaction });
            } else {
                await tokens.revokeTokens({ id: session.id }, transaction);
            }
        }
    }

    async function listGuests(principal) {
        const guests = await Guest.findAll({
            where: { accountId: principal.accountId },
            order: ['createdAt'],
            raw: true,
        });
        return describeGuests(principal, guests);
    }

    function createGuest(principal, attributes) {
        const { accountId } = principal;
        checkDateOrder(attributes);
        return saveGuest(principal, async (transaction) => {
            if ((await Guest.count({ where: { accountId }, transaction })) >= MAX_GUESTS) {
                throw new AppError('too_many_guests');
            }
            const { pin, pinHash } = await issuePin(accountId, transaction);
            return { guest: await Guest.create({ ...attributes, accountId, pinHash }, { transaction }), pin };
        });
    }

    function updateGuest(principal, guestId, changes) {
        return saveGuest(principal, async (transaction) => {
            const guest = await getGuest(principal, guestId, transaction);
            if (guest.revoked && changes.revoked === false) {
                throw new AppError('guest_revoked', { field: 'revoked' });
            }
            checkDateOrder(guest.set(changes));
            await guest.save({ transaction });
            await alignSessions(guest, transaction);
            return { guest };
        });
    }

    function regeneratePin(principal, guestId) {
        return saveGuest(principal, async (transaction) => {
            const guest = await getGuest(principal, guestId, transaction);
            const { pin, pinHash } = await issuePin(guest.accountId, transaction);
            await tokens.revokeTokens({ guestId }, transaction);
            return { guest: await guest.update({ pinHash, revoked: false }, { transaction }), pin };
        });
    }

    async function deleteGuest(principal, guestId) {
        await saveGuest(principal, async (transaction) => {
            const guest = await getGuest(principal, guestId, transaction);
            await tokens.revokeTokens({ guestId }, transaction);
            await guest.destroy({ transaction });
            return { guest };
        });
    }

    return { listGuests, createGuest, updateGuest, regeneratePin, deleteGuest };
}
