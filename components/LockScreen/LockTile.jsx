import { StyleSheet, View } from 'react-native';
import { COLORS, getTintStyle, RADII, SPACING } from '../../constants/theme';
import { useLayout } from '../../hooks/layout';
import IconDisc from '../IconDisc';
import RunIndicator from '../RunIndicator';
import Text from '../Text';
import Touchable from '../Touchable';

export default function LockTile({
    tile,
    subtitle,
    isActive,
    hasAccentIcon = isActive,
    runState,
    disabled,
    onRun,
    children,
    ...props
}) {
    const { isDense } = useLayout();
    const accent = disabled ? null : tile.accent;
    const isRunning = runState === 'running';
    return (
        <Touchable
            testID="lock-tile"
            aria-busy={isRunning}
            disabled={disabled}
            onPress={() => !isRunning && onRun()}
            style={[styles.tile, isDense && styles.denseTile, isActive && getTintStyle(accent)]}
            {...props}
        >
            <View style={styles.header}>
                <IconDisc icon={tile.icon} accent={hasAccentIcon ? accent : null} size={isDense ? 40 : 52} />
                <RunIndicator state={runState} color={tile.accent} />
            </View>
            <View style={styles.text}>
                {children && <View style={styles.progress}>{children}</View>}
                <Text
                    variant="subheading"
                    tone={disabled ? 'muted' : 'default'}
                    numberOfLines={3}
                    style={isDense ? styles.denseName : styles.name}
                >
                    {tile.name}
                </Text>
                <Text variant="caption" tone="muted" numberOfLines={2}>
                    {subtitle}
                </Text>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    tile: {
        flexGrow: 1,
        flexShrink: 1,
        justifyContent: 'space-between',
        gap: SPACING.xs,
        overflow: 'hidden',
        padding: SPACING.lg,
        borderRadius: RADII.card,
        borderWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.card,
    },
    denseTile: { padding: SPACING.md },
    header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    text: { gap: 2 },
    progress: { marginBottom: SPACING.sm },
    name: { fontSize: 19, lineHeight: 24 },
    denseName: { lineHeight: 20 },
});
