import { encodeString, FieldReader } from '../../../server/drivers/screenlogic/fields.js';
import { encryptChallenge } from '../../../server/drivers/screenlogic/login.js';
import {
    CONTROLLER_INDEX,
    ERROR_CODES,
    REQUEST_CODES,
    STATUS_PUSH_CODE,
} from '../../../server/drivers/screenlogic/protocol.js';
import { encodeConfiguration, encodeStatus, encodeVersion } from './payloads.js';

const PUSH_ID = 32767;
/** The number of u32 values that follow the controller index in each write. */
const VALUE_COUNTS_BY_WRITE_CODE = new Map([
    [REQUEST_CODES.setCircuit, 2],
    [REQUEST_CODES.setSetpoint, 2],
    [REQUEST_CODES.setHeatMode, 2],
    [REQUEST_CODES.lightCommand, 1],
]);

/** Reads up to the password only, since one client puts a stray zero before the last field. */
function readLoginPassword(payload) {
    const reader = new FieldReader(payload);
    reader.readBytes(8);
    reader.readString();
    return reader.readBytes(reader.readUint32());
}

/** Answers one client's requests. */
export class ClientConnection {
    #options;
    #isSubscribed = false;
    #isLoggedIn = false;
    #lastWriteAt = -Infinity;

    /** `options` is `{ gateway, faults, quirks, password, sendFrame }`. */
    constructor(options) {
        this.#options = options;
    }

    /** Throws a RangeError if a login is truncated. */
    handleRequest(request) {
        if (request.code === REQUEST_CODES.challenge) {
            this.#sendReply(request, encodeString(this.#options.quirks.macAddress));
        } else if (request.code === REQUEST_CODES.login) {
            this.#handleLogin(request);
        } else if (!this.#isLoggedIn) {
            this.#sendError(request, ERROR_CODES.loginRefused);
        } else if (VALUE_COUNTS_BY_WRITE_CODE.has(request.code)) {
            this.#handleWrite(request);
        } else {
            this.#handleQuery(request);
        }
    }

    pushStatus(payload) {
        if (this.#isSubscribed) {
            this.#options.sendFrame({ id: PUSH_ID, code: STATUS_PUSH_CODE, payload });
        }
    }

    #handleLogin(request) {
        const { password, quirks } = this.#options;
        const passwordBytes = readLoginPassword(request.payload);
        this.#isLoggedIn = !password || passwordBytes.equals(encryptChallenge(quirks.macAddress, password));
        if (this.#isLoggedIn) {
            this.#sendReply(request);
        } else {
            this.#sendError(request, ERROR_CODES.loginRefused);
        }
    }

    #handleQuery(request) {
        const { gateway, quirks } = this.#options;
        switch (request.code) {
            case REQUEST_CODES.ping:
                return this.#sendReply(request);
            case REQUEST_CODES.version:
                return this.#sendReply(request, encodeVersion(quirks.firmwareBuild));
            case REQUEST_CODES.configuration:
                return this.#sendReply(request, encodeConfiguration(gateway.getConfiguration()));
            case REQUEST_CODES.status:
                return this.#sendReply(request, encodeStatus(gateway.getStatus()));
            case REQUEST_CODES.subscribe:
            case REQUEST_CODES.unsubscribe:
                this.#isSubscribed = request.code === REQUEST_CODES.subscribe;
                return this.#sendReply(request);
            default:
                return this.#sendError(request, ERROR_CODES.unknownRequest);
        }
    }

    #handleWrite(request) {
        const { gateway, faults, quirks } = this.#options;
        if (performance.now() - this.#lastWriteAt < quirks.minWriteGapMs) {
            return;
        }
        this.#lastWriteAt = performance.now();
        const applyWrite = this.#parseWrite(request);
        if (!applyWrite) {
            this.#sendError(request, ERROR_CODES.badParameter);
            return;
        }
        this.#sendReply(request);
        if (gateway.isReady && !faults.dropCommands) {
            applyWrite();
        }
    }

    #parseWrite({ code, payload }) {
        const fieldCount = 1 + VALUE_COUNTS_BY_WRITE_CODE.get(code);
        if (payload.length !== fieldCount * 4) {
            return null;
        }
        const reader = new FieldReader(payload);
        const [controllerIndex, ...values] = Array.from({ length: fieldCount }, () => reader.readUint32());
        return controllerIndex === CONTROLLER_INDEX ? this.#options.gateway.prepareWrite(code, values) : null;
    }

    #sendReply({ id, code }, payload) {
        this.#options.sendFrame({ id, code: code + 1, payload });
    }

    #sendError({ id }, code) {
        this.#options.sendFrame({ id, code });
    }
}
