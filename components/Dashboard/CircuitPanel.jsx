import { useLayout } from '../../hooks/layout';
import { useStatus } from '../../hooks/status';
import Grid from '../Grid';
import CircuitTile from './CircuitTile';
import Panel from './Panel';

export default function CircuitPanel({ circuits, columnCount, ...panelProps }) {
    const { isLive, canControl } = useStatus();
    const { isLarge } = useLayout();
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
                        />
                    ))}
                </Grid>
            </Panel>
        )
    );
}
