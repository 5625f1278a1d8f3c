import { useMinuteClock } from '../../hooks/clock';
import { useTileRun } from '../../hooks/favourites';
import { showToast } from '../../hooks/feedback';
import { t } from '../../locales';
import { findScheduleRun } from '../../utils/heatRuns';
import { describeRunProgress } from '../../utils/heatText';
import ProgressBar from '../ProgressBar';
import LockTile from './LockTile';

export default function HeatLockTile({ tile, canControl }) {
    const now = useMinuteClock();
    const run = useTileRun(tile);
    const heatRun = findScheduleRun(tile.id, tile.body);
    const idleText = t(tile.body.missing ? 'equipment.missing' : 'heat.heatNow');

    function handleRun() {
        // A double tap that stops a run must not relight the heater.
        if (run.state === 'done' && run.variables === false) {
            return;
        }
        if (!heatRun) {
            run.start();
        } else if (heatRun.startedBy === 'tile') {
            run.start(false);
        } else {
            showToast(t('errors.heat_run_not_from_tile'));
        }
    }

    return (
        <LockTile
            tile={tile}
            subtitle={heatRun ? describeRunProgress(heatRun, canControl ? now : null) : idleText}
            isActive={heatRun !== null}
            runState={run.state}
            disabled={!canControl || tile.body.missing}
            onRun={handleRun}
        >
            {heatRun && <ProgressBar progress={heatRun.progress} isLive={canControl} />}
        </LockTile>
    );
}
