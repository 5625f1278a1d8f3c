import { lookup } from 'node:dns/promises';
import ipaddr from 'ipaddr.js';

/**
 * Resolves `host` once and returns its IPv4 address if that lies inside `controllerNetworks`, otherwise null.
 * Callers dial the returned address, so a second DNS answer cannot redirect them.
 */
export async function resolveDirectIp(host, controllerNetworks, lookupHost = lookup) {
    if (controllerNetworks.length === 0) {
        return null;
    }
    const resolved = await lookupHost(host, { family: 4 }).catch(() => null);
    const isInside = (range) => ipaddr.IPv4.parse(resolved.address).match(ipaddr.IPv4.parseCIDR(range));
    return resolved && controllerNetworks.some(isInside) ? resolved.address : null;
}
