import { StyleSheet, View } from 'react-native';
import { DropletsIcon, LightIcon } from '../../constants/icons';
import { SPACING } from '../../constants/theme';
import { useLayout } from '../../hooks/layout';
import { useStatus } from '../../hooks/status';
import { t } from '../../locales';
import BodyCards from './BodyCards';
import CircuitPanel from './CircuitPanel';
import HeatPanel from './HeatPanel';
import ScenePanel from './ScenePanel';

export default function WideDashboard() {
    const { lights, features } = useStatus();
    const gap = useLayout().isShort ? SPACING.sm : SPACING.md;
    return (
        <>
            <View style={[styles.row, { gap }]}>
                <BodyCards />
            </View>
            <View style={[styles.row, styles.fill, { gap }]}>
                <CircuitPanel icon={LightIcon} title={t('home.lights')} circuits={lights} columnCount={1} flex={10} />
                <CircuitPanel
                    icon={DropletsIcon}
                    title={t('home.features')}
                    circuits={features}
                    columnCount={2}
                    flex={16}
                />
                <HeatPanel flex={11} />
            </View>
            <ScenePanel />
        </>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    fill: { flex: 1 },
});
