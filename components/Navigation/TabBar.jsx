import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { AccountIcon, FlameIcon, GuestsIcon, HomeIcon, SceneIcon } from '../../constants/icons';
import { applyOpacity, COLORS, RADII, SPACING, TAB_BAR_HEIGHT } from '../../constants/theme';
import { t } from '../../locales';
import NavigationItem from './NavigationItem';

const FADE_COLORS = ['transparent', COLORS.backdrop.at(-1)];
const FADE_LOCATIONS = [0, 0.7];
const TABS = [
    { routeName: 'index', name: 'home', icon: HomeIcon },
    { routeName: 'scenes', name: 'scenes', icon: SceneIcon },
    { routeName: 'heat', name: 'heat', icon: FlameIcon },
    { routeName: 'guests', name: 'guests', icon: GuestsIcon },
    { routeName: 'account', name: 'account', icon: AccountIcon },
];

export default function TabBar({ state, navigation, insets }) {
    const activeRouteName = state.routes[state.index].name;
    return (
        <LinearGradient
            colors={FADE_COLORS}
            locations={FADE_LOCATIONS}
            style={[styles.placement, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}
        >
            <View role="navigation" style={styles.bar}>
                {TABS.map(({ routeName, name, icon }) => (
                    <NavigationItem
                        key={name}
                        icon={icon}
                        label={t(`navigation.${name}`)}
                        isActive={routeName === activeRouteName}
                        style={[styles.tab, routeName === activeRouteName && styles.activeTab]}
                        onPress={() => navigation.navigate(routeName)}
                    />
                ))}
            </View>
        </LinearGradient>
    );
}

const styles = StyleSheet.create({
    placement: {
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: 0,
        padding: SPACING.md,
        alignItems: 'center',
        pointerEvents: 'box-none',
    },
    bar: {
        width: '100%',
        maxWidth: 440,
        height: TAB_BAR_HEIGHT,
        flexDirection: 'row',
        padding: SPACING.xs,
        borderRadius: RADII.pill,
        borderWidth: 1,
        borderColor: COLORS.controlStrong,
        backgroundColor: COLORS.navigation,
        boxShadow: `0 8px 24px ${COLORS.scrim}`,
    },
    tab: { flex: 1, borderRadius: RADII.pill },
    activeTab: { backgroundColor: applyOpacity(COLORS.selection, 0.28) },
});
