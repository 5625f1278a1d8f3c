/** A browser has no TCP or UDP sockets, so a kiosk that runs in one offers no link. */
export function createDeviceSockets() {
    return null;
}
