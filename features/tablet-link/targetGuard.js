import ipaddr from 'ipaddr.js';

const MAX_PORT = 65535;

// A host name is refused: the native libraries resolve it only while dialling, which is too late to check.
function isPrivateIp(host) {
    return (
        typeof host === 'string' &&
        ipaddr.IPv4.isValidFourPartDecimal(host) &&
        ipaddr.IPv4.parse(host).range() === 'private'
    );
}

/** True if `host` is a private IPv4 address and, with `port`, is one of the account's `registeredTargets`. */
export function isAllowedTarget({ host, port }, registeredTargets) {
    const isValidPort = Number.isInteger(port) && port > 0 && port <= MAX_PORT;
    const isRegistered = registeredTargets.some((target) => target?.host === host && target?.port === port);
    return isPrivateIp(host) && isValidPort && isRegistered;
}
