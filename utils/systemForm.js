import { getCalendars } from 'expo-localization';
import { parseAddress } from '../common/address';
import { DEFAULT_LEGACY_OPTIONS } from '../common/enums';
import { normalizeText, parseName } from '../common/inputs';

export const SYSTEM_PARSERS = { name: parseName, address: parseAddress, timeZone: normalizeText };

export function hasPasswordField(family) {
    return family === 'familyA_gateway';
}

export function hasOptionFields(family) {
    return family === 'familyB_legacy';
}

export function getSystemFormValues(controller) {
    return {
        name: controller?.name ?? '',
        address: controller?.address ?? '',
        timeZone: controller?.timeZone ?? getCalendars()[0].timeZone ?? '',
        password: '',
        options: { ...DEFAULT_LEGACY_OPTIONS, ...controller?.options },
    };
}

/** Returns the fields that `family` needs to connect. An empty password is omitted, which keeps a stored one. */
export function pickConnectionFields(family, { address, password, options }) {
    return {
        address,
        ...(hasPasswordField(family) && password !== '' && { password }),
        ...(hasOptionFields(family) && { options }),
    };
}

/** Returns whether a connection test's result permits saving. Only a saved system is dialled through the tablet. */
export function canSaveAfterTest({ reachable, reason }) {
    return reachable || reason === 'waiting_for_tablet' || reason === 'tablet_offline';
}
