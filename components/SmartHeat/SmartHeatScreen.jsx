import { useEditor } from '../../hooks/editor';
import { useHeatSchedules } from '../../hooks/heatSchedules';
import { useStatus } from '../../hooks/status';
import { t } from '../../locales';
import { HEAT_APPEARANCE } from '../../utils/appearance';
import { hasHeater } from '../../utils/heatRuns';
import ListDetailScreen from '../ListDetailScreen';
import ScheduleCard from './ScheduleCard';
import ScheduleForm from './ScheduleForm';

export default function SmartHeatScreen() {
    const schedulesQuery = useHeatSchedules();
    const { controller, bodies, allBodies, isLive } = useStatus();
    const editor = useEditor(schedulesQuery.data, controller?.id);

    function renderSchedule(schedule) {
        const body = allBodies.find(({ id }) => id === schedule.bodyId);
        return (
            body && (
                <ScheduleCard
                    key={schedule.id}
                    schedule={schedule}
                    body={body}
                    isLive={isLive}
                    isSelected={schedule.id === editor.item?.id}
                    onPress={() => editor.open(schedule)}
                />
            )
        );
    }

    return (
        <ListDetailScreen
            {...HEAT_APPEARANCE}
            texts={t('heat.list')}
            query={schedulesQuery}
            editor={editor}
            needsPool
            canCreate={bodies.some(hasHeater)}
            renderItem={renderSchedule}
            form={<ScheduleForm key={editor.formKey} schedule={editor.item} onClose={editor.close} />}
        />
    );
}
