import { splitAddress } from '../../common/address.js';
import { AppError } from '../../common/AppError.js';
import { intelliCenterDriver } from '../drivers/intellicenter/index.js';
import { omniLogicDriver } from '../drivers/omnilogic/index.js';
import { aquaConnectDriver, rs485Driver } from '../drivers/prologic/index.js';
import { screenLogicDriver } from '../drivers/screenlogic/index.js';

const DRIVERS_BY_FAMILY = {
    familyA_native: intelliCenterDriver,
    familyA_gateway: screenLogicDriver,
    familyB_standard: omniLogicDriver,
    familyB_compact: omniLogicDriver,
    familyB_legacy: aquaConnectDriver,
};

export function getDriver(family, address) {
    if (!splitAddress(address).isRs485) {
        return DRIVERS_BY_FAMILY[family];
    }
    if (family !== 'familyB_legacy') {
        throw new AppError('address_scheme_unsupported', { field: 'address' });
    }
    return rs485Driver;
}
