import { useLayout } from '../../hooks/layout';
import { useStatus } from '../../hooks/status';
import Grid from '../Grid';
import CircuitTile from './CircuitTile';
import Panel from './Panel';

// On a narrower tablet, three panels leave a tile room for its name only.
const MIN_WIDTH_FOR_ICONS = 1000;

export default function CircuitPanel({ circuits, columnCount, ...panelProps }) {
    const { isLive, canControl } = useStatus();
    const { width, isWide, isLarge } = useLayout();
    return (
        circuits.length > 0 && (
            <Panel {...panelProps}>
                <Grid columnCount={columnCount}>
                    {circuits.map((circuit) => (
                        <CircuitTile
                            key={circuit.id}
                            reportedCircuit={circuit}
                            isLive={isLive}
                            canControl={canControl}
                            isLarge={isLarge}
                            hasIcon={!isWide || width >= MIN_WIDTH_FOR_ICONS}
                        />
                    ))}
                </Grid>
            </Panel>
        )
    );
}
