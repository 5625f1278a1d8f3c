import { router, usePathname } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SECOND_MS } from '../../common/durations';
import {
    ActivityIcon,
    FlameIcon,
    GuestsIcon,
    HomeIcon,
    LockIcon,
    SceneIcon,
    SettingsIcon,
    StarIcon,
} from '../../constants/icons';
import { applyOpacity, COLORS, SPACING } from '../../constants/theme';
import { useHasOpenDialog } from '../../hooks/dialogStack';
import { useBackKey } from '../../hooks/hardwareKeys';
import { lockPanel } from '../../hooks/pinSession';
import { useIsOwner } from '../../hooks/session';
import { confirmDiscard } from '../../hooks/unsavedChanges';
import { t } from '../../locales';
import NavigationItem from './NavigationItem';

const HOME = { name: 'home', path: '/panel', icon: HomeIcon };
const OWNER_DESTINATIONS = [
    HOME,
    { name: 'scenes', path: '/panel/scenes', icon: SceneIcon },
    { name: 'smartHeat', path: '/panel/heat', icon: FlameIcon },
    { name: 'guests', path: '/panel/guests', icon: GuestsIcon },
    { name: 'favourites', path: '/panel/favourites', icon: StarIcon },
    { name: 'activity', path: '/panel/activity', icon: ActivityIcon },
    { name: 'settings', path: '/panel/settings', icon: SettingsIcon },
];

const UNANSWERED_LOCK_MS = 10 * SECOND_MS;

/** Someone who taps Lock may walk away without seeing the question about unsaved changes. */
async function lockAfterConfirmation() {
    const timer = setTimeout(lockPanel, UNANSWERED_LOCK_MS);
    await confirmDiscard(lockPanel);
    clearTimeout(timer);
}

export default function Rail() {
    const currentPath = usePathname();
    const destinations = useIsOwner() ? OWNER_DESTINATIONS : [HOME];

    function openPath(path) {
        if (path !== currentPath) {
            confirmDiscard(() => router.replace(path));
        }
    }

    useBackKey(() => openPath(HOME.path), !useHasOpenDialog());

    return (
        <SafeAreaView edges={['top', 'left', 'bottom']} style={styles.background}>
            <View role="navigation" style={styles.rail}>
                {destinations.map(({ name, path, icon }) => (
                    <NavigationItem
                        key={name}
                        icon={icon}
                        label={t(`navigation.${name}`)}
                        isActive={path === currentPath}
                        style={[styles.item, path === currentPath && styles.activeItem]}
                        onPress={() => openPath(path)}
                    />
                ))}
                <NavigationItem
                    icon={LockIcon}
                    label={t('navigation.lock')}
                    style={[styles.item, styles.lockItem]}
                    onPress={lockAfterConfirmation}
                />
            </View>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    background: { borderRightWidth: 1, borderColor: COLORS.border, backgroundColor: COLORS.navigation },
    rail: { flex: 1, width: 88, gap: 6, paddingHorizontal: 6, paddingVertical: SPACING.lg },
    item: { height: 68, flexShrink: 1 },
    activeItem: { backgroundColor: applyOpacity(COLORS.selection, 0.28) },
    lockItem: { marginTop: 'auto' },
});
