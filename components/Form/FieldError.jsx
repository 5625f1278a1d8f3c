import Text from '../Text';

export default function FieldError({ error }) {
    return error ? (
        <Text variant="caption" tone="error" role="alert">
            {error.message}
        </Text>
    ) : null;
}
