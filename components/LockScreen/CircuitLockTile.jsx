import { useTileRun } from '../../hooks/favourites';
import { t } from '../../locales';
import { describeCircuitState } from '../../utils/equipmentText';
import LockTile from './LockTile';

export default function CircuitLockTile({ tile, canControl }) {
    const { circuit } = tile;
    const run = useTileRun(tile);
    const isSwitching = run.state === 'running';
    const isOn = isSwitching ? run.variables : circuit.on;
    const switchingText = t(isOn ? 'lock.turningOn' : 'lock.turningOff');
    return (
        <LockTile
            tile={tile}
            role="switch"
            aria-checked={isOn}
            subtitle={isSwitching && !circuit.changing ? switchingText : describeCircuitState(circuit)}
            isActive={isOn}
            runState={run.state}
            disabled={!canControl || circuit.missing}
            onRun={() => run.start(!isOn)}
        />
    );
}
