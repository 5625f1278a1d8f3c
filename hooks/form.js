import { useForm } from 'react-hook-form';
import { getErrorMessage } from '../utils/errorText';

function parseFields(typedValues, parsers) {
    const values = { ...typedValues };
    const errors = {};
    for (const [name, parseField] of Object.entries(parsers)) {
        try {
            values[name] = parseField(typedValues[name], values);
        } catch (error) {
            errors[name] = { type: error.code, message: getErrorMessage(error) };
        }
    }
    return { values: Object.keys(errors).length === 0 ? values : {}, errors };
}

/**
 * react-hook-form, validated by `parsers`: a function for each field that returns its value or throws an AppError.
 * When `values` changes, only fields that the user has not edited follow it.
 */
export function useParsedForm({ parsers, values }) {
    return useForm({
        values,
        resetOptions: { keepDirtyValues: true, keepErrors: true },
        resolver: (typedValues) => parseFields(typedValues, parsers),
    });
}

/** Returns a handler that calls `onSubmit` with the parsed values and shows its error beside the field it names. */
export function createSubmitHandler(form, onSubmit) {
    return form.handleSubmit(async (values) => {
        try {
            await onSubmit(values);
        } catch (error) {
            const hasTextField = typeof form.getValues()[error.field] === 'string';
            form.setError(
                hasTextField ? error.field : 'root',
                { type: error.code, message: getErrorMessage(error) },
                { shouldFocus: hasTextField },
            );
        }
    });
}
