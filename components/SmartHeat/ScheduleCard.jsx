import { useMinuteClock } from '../../hooks/clock';
import { saveHeatSchedule } from '../../hooks/heatSchedules';
import { usePool } from '../../hooks/pool';
import { t } from '../../locales';
import { getBodyAppearance, HEAT_APPEARANCE } from '../../utils/appearance';
import { findScheduleRun } from '../../utils/heatRuns';
import {
    describeDays,
    describeHeatWarning,
    describeNextRun,
    describeRun,
    describeSchedule,
} from '../../utils/heatText';
import { joinParts } from '../../utils/text';
import ListCard from '../ListCard';
import ProgressBar from '../ProgressBar';
import SavingToggle from '../SavingToggle';
import HeatActions from './HeatActions';

export default function ScheduleCard({ schedule, body, isLive, isSelected, onPress }) {
    const { displayUnit } = usePool();
    // Times are worded relative to today.
    useMinuteClock();

    const run = findScheduleRun(schedule.id, body);
    const title = describeSchedule(schedule, body, displayUnit);
    const { icon, accent } = run ? HEAT_APPEARANCE : getBodyAppearance({ kind: body.kind });
    const isActive = schedule.enabled || run !== null;

    return (
        <ListCard
            icon={icon}
            accent={isLive && isActive ? accent : null}
            title={title}
            subtitle={joinParts(describeDays(schedule.days), run ? describeRun(run) : describeNextRun(schedule))}
            warning={body.missing ? t('equipment.missing') : describeHeatWarning(schedule, run)}
            control={
                <SavingToggle
                    label={title}
                    value={schedule.enabled}
                    onSave={(enabled) => saveHeatSchedule({ id: schedule.id, enabled })}
                />
            }
            footer={
                isActive && (
                    <>
                        {run && <ProgressBar progress={run.progress} isLive={isLive} />}
                        <HeatActions schedule={schedule} run={run} />
                    </>
                )
            }
            isSelected={isSelected}
            onPress={onPress}
        />
    );
}
