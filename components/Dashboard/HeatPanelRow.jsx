import { useState } from 'react';
import { ScheduleIcon } from '../../constants/icons';
import { COLORS } from '../../constants/theme';
import { useMinuteClock } from '../../hooks/clock';
import { usePool } from '../../hooks/pool';
import { HEAT_APPEARANCE } from '../../utils/appearance';
import { findNextSchedule } from '../../utils/heatRuns';
import {
    describeHeatTarget,
    describeHeatWarning,
    describeNextRun,
    describeRun,
    describeRunOrigin,
} from '../../utils/heatText';
import { formatPoolDayAndTime } from '../../utils/time';
import Dialog from '../Dialog';
import ListRow from '../ListRow';
import ProgressBar from '../ProgressBar';
import HeatActions from '../SmartHeat/HeatActions';
import Text from '../Text';

const SCHEDULED_APPEARANCE = { icon: ScheduleIcon, accent: COLORS.water };

/** Shows the body's active run, or else the next of its `schedules`. A press opens Stop, Heat now and Skip next. */
export default function HeatPanelRow({ body, schedules, isLive }) {
    const { displayUnit } = usePool();
    // An open dialog keeps its schedule, also after Skip next has made another one the next.
    const [dialog, setDialog] = useState(null);
    const schedule = schedules.find(({ id }) => id === dialog?.scheduleId) ?? findNextSchedule(schedules);
    // Times are worded relative to today.
    useMinuteClock();

    const run = body.heatRun;
    const { icon, accent } = run ? HEAT_APPEARANCE : SCHEDULED_APPEARANCE;
    const readyAt = run ? run.readyAt : schedule.estimate?.readyAt;
    const title = describeHeatTarget(
        { kind: body.kind, targetTemp: (run ?? schedule).targetTemp, time: readyAt && formatPoolDayAndTime(readyAt) },
        displayUnit,
    );
    const subtitle = run ? describeRun(run) : describeNextRun(schedule);
    const warning = describeHeatWarning(schedule, run);
    const progressBar = run && <ProgressBar progress={run.progress} isLive={isLive} />;

    return (
        <>
            <ListRow
                icon={icon}
                accent={isLive && (run || schedule.enabled) ? accent : null}
                title={title}
                subtitle={subtitle}
                warning={warning}
                isMuted={!isLive}
                onPress={() => setDialog({ scheduleId: schedule?.id })}
            />
            {progressBar}
            {dialog && (
                <Dialog title={title} width={460} onClose={() => setDialog(null)}>
                    <Text>{subtitle}</Text>
                    {Boolean(warning) && <Text tone="warning">{warning}</Text>}
                    {progressBar}
                    {run && <Text tone="muted">{describeRunOrigin(run)}</Text>}
                    <HeatActions schedule={schedule} run={run} />
                </Dialog>
            )}
        </>
    );
}
