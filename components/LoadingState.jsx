import { ActivityIndicator, StyleSheet } from 'react-native';
import { OfflineIcon } from '../constants/icons';
import { COLORS, SPACING } from '../constants/theme';
import { useIsOffline } from '../hooks/connection';
import { t } from '../locales';
import EmptyState from './EmptyState';

export default function LoadingState() {
    if (useIsOffline()) {
        return (
            <EmptyState
                icon={OfflineIcon}
                title={t('connection.unavailableTitle')}
                message={t('connection.unavailableMessage')}
            />
        );
    }
    return (
        <ActivityIndicator
            aria-label={t('common.loading')}
            size="large"
            color={COLORS.textMuted}
            style={styles.spinner}
        />
    );
}

const styles = StyleSheet.create({
    spinner: { flexGrow: 1, padding: SPACING.xl },
});
