import { AppError } from './AppError.js';
import { normalizeText } from './inputs.js';

const ADDRESS_PATTERN = /^(?:(https?|wss?|tcp|udp|rs485):\/\/)?([a-z0-9._-]{1,253})(?::(\d{1,5}))?(?:[/?#].*)?$/;
const HOST_LABEL_PATTERN = /^[a-z0-9_]([a-z0-9_-]{0,61}[a-z0-9_])?$/;
const NUMERIC_LABEL_PATTERN = /^(\d+|0x[0-9a-f]*)$/;
const MAX_PORT = 65535;

function parseHost(text) {
    const labels = text.replace(/\.$/, '').split('.');
    if (!NUMERIC_LABEL_PATTERN.test(labels.at(-1))) {
        if (!labels.every((label) => HOST_LABEL_PATTERN.test(label))) {
            throw new AppError('address_invalid');
        }
        return labels.join('.');
    }
    if (labels.length !== 4 || !labels.every((label) => /^\d{1,3}$/.test(label) && Number(label) <= 255)) {
        throw new AppError('address_invalid');
    }
    // Controller displays pad octets (192.168.001.040), which a resolver would read as octal.
    return labels.map(Number).join('.');
}

/** Returns `{ isRs485, host, port }`. `port` is null when the family's default applies. */
export function splitAddress(text) {
    const match = ADDRESS_PATTERN.exec(
        normalizeText(text)
            .toLowerCase()
            .replace(/ ?([.:]) ?/g, '$1'),
    );
    if (!match) {
        throw new AppError('address_invalid');
    }
    const [, scheme, hostText, portText] = match;
    const port = portText === undefined ? null : Number(portText);
    if (port === 0 || port > MAX_PORT) {
        throw new AppError('address_invalid');
    }
    const isRs485 = scheme === 'rs485';
    if (isRs485 && port === null) {
        throw new AppError('address_port_required');
    }
    return { isRs485, host: parseHost(hostText), port };
}

/** Returns `host`, `host:port` or `rs485://host:port`. */
export function parseAddress(text) {
    const { isRs485, host, port } = splitAddress(text);
    return `${isRs485 ? 'rs485://' : ''}${host}${port === null ? '' : `:${port}`}`;
}
