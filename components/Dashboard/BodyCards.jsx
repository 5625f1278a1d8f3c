import { useStatus } from '../../hooks/status';
import BodyCard from './BodyCard';

export default function BodyCards() {
    const { controller, bodies, isLive, canControl } = useStatus();
    return bodies.map((body) => (
        <BodyCard
            key={body.id}
            reportedBody={body}
            controllerUnit={controller.tempUnit}
            isLive={isLive}
            canControl={canControl}
        />
    ));
}
