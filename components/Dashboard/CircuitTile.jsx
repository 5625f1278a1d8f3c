import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLORS, getTintStyle, RADII, SPACING } from '../../constants/theme';
import { sendCommand, useOptimisticTarget } from '../../hooks/commands';
import { getCircuitAppearance } from '../../utils/appearance';
import { describeCircuitState } from '../../utils/equipmentText';
import ItemSummary from '../ItemSummary';
import Touchable from '../Touchable';
import ThemeButton from './ThemeButton';

function CircuitTile({ reportedCircuit, isLive, canControl, isLarge, hasIcon }) {
    const circuit = useOptimisticTarget(reportedCircuit);
    const { icon, accent } = getCircuitAppearance(circuit);
    const activeAccent = isLive && circuit.on ? accent : null;
    return (
        <View style={[styles.tile, isLarge && styles.largeTile, getTintStyle(activeAccent)]}>
            <Touchable
                role="switch"
                aria-label={circuit.name}
                aria-checked={circuit.on}
                aria-busy={circuit.isPending}
                disabled={!canControl}
                onPress={() => sendCommand('circuit', circuit.id, { on: !circuit.on })}
                style={styles.switch}
            >
                <ItemSummary
                    icon={hasIcon && icon}
                    accent={activeAccent}
                    title={circuit.name}
                    subtitle={describeCircuitState(circuit)}
                    isMuted={!isLive}
                    titleLineCount={3}
                />
            </Touchable>
            {circuit.supportsColor && <ThemeButton circuit={circuit} disabled={!canControl} />}
        </View>
    );
}

export default memo(CircuitTile);

const styles = StyleSheet.create({
    tile: {
        flexGrow: 1,
        flexDirection: 'row',
        borderRadius: RADII.tile,
        borderWidth: 1,
        borderColor: 'transparent',
        backgroundColor: COLORS.card,
    },
    largeTile: { minHeight: 96 },
    switch: {
        flex: 1,
        minHeight: 62,
        justifyContent: 'center',
        paddingVertical: SPACING.sm,
        paddingLeft: SPACING.md,
        paddingRight: SPACING.xs,
        borderRadius: RADII.tile,
    },
});
