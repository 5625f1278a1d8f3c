import { FlameIcon } from '../../constants/icons';
import { useHeatSchedules } from '../../hooks/heatSchedules';
import { useIsOwner } from '../../hooks/session';
import { useStatus } from '../../hooks/status';
import { t } from '../../locales';
import { hasHeater } from '../../utils/heatRuns';
import HeatPanelRow from './HeatPanelRow';
import ManualHeatRow from './ManualHeatRow';
import Panel from './Panel';
import PanelPrompt from './PanelPrompt';

export default function HeatPanel({ flex }) {
    const { bodies, isLive } = useStatus();
    const isOwner = useIsOwner();
    const schedulesQuery = useHeatSchedules();
    const heatedBodies = bodies.filter(hasHeater);
    const manuallyHeatedBodies = heatedBodies.filter((body) => body.heatCause && !body.heatRun && !body.paused);
    const rows = heatedBodies
        .map((body) => ({ body, schedules: (schedulesQuery.data ?? []).filter(({ bodyId }) => bodyId === body.id) }))
        .filter(({ body, schedules }) => body.heatRun || schedules.length > 0);
    const hasPrompt = isOwner && rows.length === 0 && heatedBodies.length > 0;

    return (
        (hasPrompt || rows.length + manuallyHeatedBodies.length > 0) && (
            <Panel icon={FlameIcon} title={t('navigation.smartHeat')} flex={flex}>
                {manuallyHeatedBodies.map((body) => (
                    <ManualHeatRow key={body.id} body={body} isLive={isLive} />
                ))}
                {rows.map(({ body, schedules }) => (
                    <HeatPanelRow key={body.id} body={body} schedules={schedules} isLive={isLive} />
                ))}
                {hasPrompt && (
                    <PanelPrompt query={schedulesQuery} emptyMessage={t('home.noSchedules')} routeName="heat" />
                )}
            </Panel>
        )
    );
}
