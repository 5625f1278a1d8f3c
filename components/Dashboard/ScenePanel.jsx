import { StyleSheet } from 'react-native';
import { SceneIcon } from '../../constants/icons';
import { SPACING } from '../../constants/theme';
import { useLayout } from '../../hooks/layout';
import { useScenes } from '../../hooks/scenes';
import { useIsOwner } from '../../hooks/session';
import { useStatus } from '../../hooks/status';
import { t } from '../../locales';
import Grid from '../Grid';
import ScrollArea from '../ScrollArea';
import Section from '../Section';
import Panel from './Panel';
import PanelPrompt from './PanelPrompt';
import SceneTile from './SceneTile';

// More scenes than this would push the phone's lights and features far down the page.
const MAX_GRID_SCENES = 6;

export default function ScenePanel() {
    const { isWide, isShort, isDense } = useLayout();
    const { canControl } = useStatus();
    const isOwner = useIsOwner();
    const scenesQuery = useScenes();
    const scenes = scenesQuery.data ?? [];
    if (scenes.length === 0 && !isOwner) {
        return null;
    }

    const isGrid = !isWide && scenes.length <= MAX_GRID_SCENES;
    const tiles = scenes.map((scene) => (
        <SceneTile key={scene.id} scene={scene} canControl={canControl} style={!isGrid && styles.rowTile} />
    ));
    const tileList = isGrid ? (
        <Grid columnCount={2}>{tiles}</Grid>
    ) : (
        <ScrollArea horizontal gap={SPACING.sm} contentStyle={styles.row}>
            {tiles}
        </ScrollArea>
    );
    const content =
        scenes.length > 0 ? (
            tileList
        ) : (
            <PanelPrompt query={scenesQuery} emptyMessage={t('home.noScenes')} routeName="scenes" />
        );

    if (!isWide) {
        return <Panel title={t('navigation.scenes')}>{content}</Panel>;
    }
    return (
        <Section
            icon={SceneIcon}
            title={t('navigation.scenes')}
            contentStyle={[isDense && styles.denseContent, isShort && styles.singleLine]}
        >
            {content}
        </Section>
    );
}

const styles = StyleSheet.create({
    row: { flexGrow: 1 },
    rowTile: { minWidth: 180, maxWidth: 360, paddingRight: SPACING.lg },
    denseContent: { padding: SPACING.md, gap: SPACING.sm },
    singleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.sm },
});
