import { useAnnouncement } from '../../hooks/announcement';
import Text from '../Text';

export default function FieldError({ error }) {
    useAnnouncement(error?.message);
    return error ? (
        <Text variant="caption" tone="error" role="alert">
            {error.message}
        </Text>
    ) : null;
}
