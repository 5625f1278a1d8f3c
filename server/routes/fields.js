import { z } from 'zod';
import { AppError } from '../../common/AppError.js';
import { HEATER_MODES, TEMP_UNITS } from '../../common/enums.js';
import { parseName, parseNewPassword, parsePassword, parsePin } from '../../common/inputs.js';

const MAX_TEXT_LENGTH = 1000;

/** Wraps one of the parsers that the app's forms also use. */
export function createTextField(parseText) {
    return z
        .string()
        .max(MAX_TEXT_LENGTH)
        .transform((text, context) => {
            try {
                return parseText(text);
            } catch (error) {
                context.addIssue({ code: 'custom', params: { errorCode: error.code } });
                return z.NEVER;
            }
        });
}

/** Options for `.refine()` that report `errorCode` instead of a generic message. */
export function withErrorCode(errorCode, path) {
    return { params: { errorCode }, path };
}

export function parseInput(schema, input) {
    const parsed = schema.safeParse(input);
    if (parsed.success) {
        return parsed.data;
    }
    const [{ path, params, message }] = parsed.error.issues;
    const field = path.join('.') || undefined;
    if (params?.errorCode) {
        throw new AppError(params.errorCode, { field });
    }
    throw new AppError('invalid_input', { field, message: `${field ?? 'Request'}: ${message}.` });
}

export const idField = z.guid().toLowerCase();
export const serialIdField = z.union([z.string().regex(/^\d{1,18}$/), z.int().nonnegative()]);
export const nameField = createTextField(parseName);
export const pinField = createTextField(parsePin);
export const passwordField = createTextField(parsePassword);
export const newPasswordField = createTextField(parseNewPassword);
export const tempUnitField = z.enum(TEMP_UNITS);
export const controllerFilter = z.object({ controllerId: idField.optional() });

export const changeFields = {
    targetType: z.enum(['body', 'circuit']),
    targetId: idField,
    setpoint: z.number().nullish(),
    heaterMode: z.enum(HEATER_MODES).nullish(),
    colorTheme: z.string().max(MAX_TEXT_LENGTH).nullish(),
};
