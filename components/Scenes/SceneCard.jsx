import { StyleSheet, View } from 'react-native';
import { PlayIcon } from '../../constants/icons';
import { COLORS, MIN_TARGET_SIZE } from '../../constants/theme';
import { useSceneRun } from '../../hooks/scenes';
import { t } from '../../locales';
import { getSceneAppearance } from '../../utils/appearance';
import { findTarget } from '../../utils/sceneItems';
import { joinParts } from '../../utils/text';
import IconButton from '../IconButton';
import ListCard from '../ListCard';
import RunIndicator from '../RunIndicator';

export default function SceneCard({ scene, status, isSelected, onPress }) {
    const run = useSceneRun(scene.id);
    const missingCount = scene.items.filter((item) => findTarget(item, status)?.missing).length;
    const control =
        run.state === 'idle' ? (
            <IconButton
                icon={PlayIcon}
                label={t('scenes.run', { name: scene.name })}
                disabled={!status.canControl}
                onPress={run.start}
                style={styles.runButton}
            />
        ) : (
            <View style={styles.indicator}>
                <RunIndicator state={run.state} color={COLORS.scene} />
            </View>
        );

    return (
        <ListCard
            {...getSceneAppearance(scene)}
            title={scene.name}
            subtitle={joinParts(
                t('scenes.itemCount', { count: scene.items.length }),
                scene.showOnLock && t('favourites.onLockScreen'),
            )}
            warning={missingCount > 0 && t('scenes.missingCount', { count: missingCount })}
            control={control}
            isSelected={isSelected}
            onPress={onPress}
        />
    );
}

const styles = StyleSheet.create({
    runButton: { backgroundColor: COLORS.control },
    indicator: { width: MIN_TARGET_SIZE, alignItems: 'center' },
});
