import { SPACING } from '../../constants/theme';
import { saveHeatSchedule, useHeatSchedules } from '../../hooks/heatSchedules';
import { usePool } from '../../hooks/pool';
import { saveScene, useScenes } from '../../hooks/scenes';
import { saveCircuit, useStatus } from '../../hooks/status';
import { t } from '../../locales';
import { getCircuitAppearance, getSceneAppearance, HEAT_APPEARANCE } from '../../utils/appearance';
import { describeDays, describeSchedule } from '../../utils/heatText';
import ListRow from '../ListRow';
import QueryState from '../QueryState';
import SavingToggle from '../SavingToggle';
import ScrollArea from '../ScrollArea';
import Text from '../Text';

function renderGroup(type, choices, saveChoice) {
    return (
        choices.length > 0 && (
            <>
                <Text variant="caption" tone="muted" role="heading" aria-level={3}>
                    {t(`favourites.groups.${type}`)}
                </Text>
                {choices.map(({ id, name, subtitle, missing, showOnLock, icon, accent }) => (
                    <ListRow
                        key={id}
                        icon={icon}
                        accent={showOnLock ? accent : null}
                        title={name}
                        subtitle={subtitle}
                        warning={missing && t('equipment.missing')}
                    >
                        <SavingToggle
                            label={name}
                            value={showOnLock}
                            onSave={(value) => saveChoice({ id, showOnLock: value })}
                        />
                    </ListRow>
                ))}
            </>
        )
    );
}

export default function FavouriteChoices() {
    const { displayUnit } = usePool();
    const { allBodies, allCircuits, circuits } = useStatus();
    const scenesQuery = useScenes();
    const schedulesQuery = useHeatSchedules();

    const createSceneChoice = (scene) => ({ ...scene, ...getSceneAppearance(scene) });
    const createScheduleChoice = (schedule) => ({
        ...schedule,
        ...HEAT_APPEARANCE,
        name: describeSchedule(
            schedule,
            allBodies.find(({ id }) => id === schedule.bodyId),
            displayUnit,
        ),
        subtitle: describeDays(schedule.days),
    });
    // A hidden or missing circuit is listed while it is a favourite, so that it can be removed.
    const circuitChoices = allCircuits
        .filter((circuit) => circuit.showOnLock || circuits.includes(circuit))
        .map((circuit) => ({ ...circuit, ...getCircuitAppearance(circuit) }));

    return (
        <ScrollArea gap={SPACING.sm}>
            <QueryState query={scenesQuery}>
                {(scenes) => (
                    <>
                        {renderGroup('scene', scenes.map(createSceneChoice), saveScene)}
                        <QueryState query={schedulesQuery}>
                            {(schedules) =>
                                renderGroup('heatSchedule', schedules.map(createScheduleChoice), saveHeatSchedule)
                            }
                        </QueryState>
                    </>
                )}
            </QueryState>
            {renderGroup('circuit', circuitChoices, saveCircuit)}
        </ScrollArea>
    );
}
