import { ErrorIcon } from '../constants/icons';
import { COLORS } from '../constants/theme';
import { useIsOffline } from '../hooks/connection';
import { t } from '../locales';
import { getErrorMessage } from '../utils/errorText';
import Button from './Button';
import EmptyState from './EmptyState';
import LoadingState from './LoadingState';

/** Renders `children(data)` once `query` has data, and its loading, offline or error state until then. */
export default function QueryState({ query, children }) {
    const isOffline = useIsOffline();
    if (query.data !== undefined) {
        return children(query.data);
    }
    if (!query.isError || isOffline) {
        return <LoadingState />;
    }
    return (
        <EmptyState
            icon={ErrorIcon}
            accent={COLORS.error}
            title={t('common.loadFailed')}
            message={getErrorMessage(query.error)}
        >
            <Button label={t('common.retry')} onPress={query.refetch} />
        </EmptyState>
    );
}
