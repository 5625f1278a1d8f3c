// The token kinds that a route accepts.
export const PUBLIC = null;
export const ACCOUNT = ['account'];
export const OWNER = ['account', 'owner'];
export const OWNER_SESSION = ['owner'];
export const OWNER_OR_GUEST = ['account', 'owner', 'guest'];
export const ANY_SESSION = ['owner', 'guest'];
export const ANY_ON_KIOSK = ['kiosk', 'owner', 'guest'];
export const ANY_TOKEN = ['account', 'kiosk', 'owner', 'guest'];
