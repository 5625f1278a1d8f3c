import { ConnectionError, DatabaseError, EmptyResultError, ForeignKeyConstraintError } from 'sequelize';
import { AppError } from '../../common/AppError.js';

// Codes that are not listed are bad input: 400.
const CODES_BY_STATUS = {
    401: [
        'unauthorized',
        'credentials_wrong',
        'password_wrong',
        'code_wrong',
        'pin_wrong',
        'pin_no_longer_valid',
        'pin_not_yet_valid',
    ],
    402: ['subscription_required'],
    403: ['forbidden', 'heat_run_not_from_tile'],
    404: ['not_found'],
    409: [
        'address_in_use',
        'controller_offline',
        'service_mode',
        'freeze_protection',
        'pin_in_use',
        'guest_revoked',
        'scene_name_taken',
        'too_many_favourites',
        'too_many_controllers',
        'too_many_kiosks',
        'too_many_guests',
        'too_many_scenes',
        'too_many_heat_schedules',
    ],
    413: ['payload_too_large'],
    429: ['rate_limited', 'pin_locked'],
    500: ['internal'],
    503: ['unavailable', 'mail_unavailable'],
};

function getHttpStatus(code) {
    return Number(Object.keys(CODES_BY_STATUS).find((status) => CODES_BY_STATUS[status].includes(code)) ?? 400);
}

// A query on a dropped connection has no SQLSTATE, or one of class 57 (operator intervention).
function isDatabaseUnavailable(error) {
    const isInterrupted =
        error instanceof DatabaseError && (!error.original.severity || error.original.code.startsWith('57'));
    return error instanceof ConnectionError || isInterrupted;
}

function toAppError(error) {
    if (error instanceof AppError) {
        return error;
    }
    if (error instanceof EmptyResultError || error instanceof ForeignKeyConstraintError) {
        return new AppError('not_found');
    }
    if (isDatabaseUnavailable(error)) {
        return new AppError('unavailable');
    }
    if (error.status === 413) {
        return new AppError('payload_too_large');
    }
    if (error.status >= 400 && error.status < 500) {
        return new AppError(error.type === 'entity.parse.failed' ? 'invalid_json' : 'invalid_input');
    }
    return new AppError('internal');
}

export function createErrorHandler(logger) {
    return function handleError(error, _request, response, _next) {
        const { code, message, field, retryAfterSeconds } = toAppError(error);
        const status = getHttpStatus(code);
        if (status >= 500 && !(error instanceof AppError)) {
            logger.error({ error }, 'Request failed');
        }
        if (retryAfterSeconds) {
            response.set('Retry-After', String(retryAfterSeconds));
        }
        response.status(status).json({ error: { code, message, field, retryAfterSeconds } });
    };
}
