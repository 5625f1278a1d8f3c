import { lookup } from 'node:dns/promises';
import { parseAddress } from '../../common/address.js';
import { CONTROLLER_FAMILIES } from '../../common/enums.js';
import { readSnapshotOnce } from '../equipment/driverConnection.js';
import { getDriver } from '../equipment/driverRegistry.js';
import { createDirectTransport } from '../equipment/transports/directTransport.js';
import { runCommand, UsageError } from './runCommand.js';

// CONTROLLER_NETWORKS restrains accounts. The operator who runs this command chooses the address.
async function openTransport({ address, signal }) {
    const { address: ip } = await lookup(address.host, { family: 4 });
    return createDirectTransport({ ip, port: address.port, signal });
}

await runCommand(async ([family, addressText]) => {
    if (!CONTROLLER_FAMILIES.includes(family) || !addressText) {
        throw new UsageError(
            `Usage: npm run probe -- FAMILY ADDRESS, where FAMILY is one of ${CONTROLLER_FAMILIES.join(', ')}`,
        );
    }
    const address = parseAddress(addressText);
    const driver = getDriver(family, address);
    const settings = { address, password: process.env.CONTROLLER_PASSWORD };
    const { airTemp, bodies, circuits } = await readSnapshotOnce({ driver, settings, openTransport }).catch((error) => {
        throw new UsageError(`Could not read the controller at ${address}: ${error.message}`);
    });
    console.log(JSON.stringify({ airTemp, bodies, circuits }, null, 2));
});
