import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { PlusIcon } from '../../constants/icons';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/theme';
import { useIsOffline } from '../../hooks/connection';
import { useAllowedRoute } from '../../hooks/session';
import { t } from '../../locales';
import Button from '../Button';
import Text from '../Text';

/** The compact loading, error or empty state of a panel whose items are created on the screen `routeName`. */
export default function PanelPrompt({ query, emptyMessage, routeName }) {
    const isOffline = useIsOffline();
    const layoutName = useAllowedRoute();
    const pendingMessage = t(query.isError || isOffline ? 'common.loadFailed' : 'common.loading');
    // The kiosk's rail keeps no history, whereas the phone's tabs do.
    const navigateTo = layoutName === 'panel' ? router.replace : router.navigate;
    return (
        <View style={styles.prompt}>
            <Text variant="caption" tone="muted" style={styles.message}>
                {query.data ? emptyMessage : pendingMessage}
            </Text>
            {query.data && (
                <Button
                    icon={PlusIcon}
                    label={t('common.createOne')}
                    height={MIN_TARGET_SIZE}
                    disabled={isOffline}
                    onPress={() => navigateTo(`/${layoutName}/${routeName}?create=true`)}
                />
            )}
            {!query.data && query.isError && (
                <Button
                    label={t('common.retry')}
                    height={MIN_TARGET_SIZE}
                    disabled={isOffline}
                    onPress={query.refetch}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    prompt: {
        flexGrow: 1,
        flexShrink: 1,
        minHeight: MIN_TARGET_SIZE,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: SPACING.md,
    },
    message: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
});
