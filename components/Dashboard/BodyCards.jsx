import { useStatus } from '../../hooks/status';
import BodyCard from './BodyCard';

export default function BodyCards() {
    const { controller, bodies, isLive, canControl } = useStatus();
    const isSpaUsingPump = bodies.some(({ kind, on }) => kind === 'spa' && on) && controller.sharedEquipment;
    return bodies.map((body) => (
        <BodyCard
            key={body.id}
            reportedBody={body}
            controllerUnit={controller.tempUnit}
            isPumpInUse={body.kind === 'pool' && isSpaUsingPump}
            isLive={isLive}
            canControl={canControl}
        />
    ));
}
