import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useSceneRun } from '../../hooks/scenes';
import { t } from '../../locales';
import { getSceneAppearance } from '../../utils/appearance';
import IconDisc from '../IconDisc';
import RunIndicator from '../RunIndicator';
import Text from '../Text';
import Touchable from '../Touchable';

function SceneTile({ scene, canControl, style }) {
    const run = useSceneRun(scene.id);
    const { icon, accent } = getSceneAppearance(scene);
    const isRunning = run.state === 'running';
    return (
        <Touchable
            aria-label={t('scenes.run', { name: scene.name })}
            aria-busy={isRunning}
            disabled={!canControl}
            onPress={() => !isRunning && run.start()}
            style={[styles.tile, style]}
        >
            <View style={styles.icon}>
                {run.state === 'idle' ? (
                    <IconDisc icon={icon} accent={canControl ? accent : null} />
                ) : (
                    <RunIndicator state={run.state} color={accent} />
                )}
            </View>
            <Text variant="label" tone={canControl ? 'default' : 'muted'} numberOfLines={3} style={styles.name}>
                {scene.name}
            </Text>
        </Touchable>
    );
}

export default memo(SceneTile);

const styles = StyleSheet.create({
    tile: {
        flexGrow: 1,
        minHeight: 60,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingLeft: SPACING.md,
        paddingRight: SPACING.xs,
        borderRadius: RADII.tile,
        backgroundColor: COLORS.card,
    },
    icon: { width: 40, alignItems: 'center' },
    name: { flexShrink: 1, paddingVertical: SPACING.sm },
});
