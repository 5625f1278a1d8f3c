import { ControllerIcon } from '../../constants/icons';
import { COLORS } from '../../constants/theme';
import { useIsOffline } from '../../hooks/connection';
import { describeController } from '../../utils/equipmentText';
import ListRow from '../ListRow';

export default function SystemRow({ controller, onPress }) {
    const isOffline = useIsOffline();
    return (
        <ListRow
            icon={ControllerIcon}
            accent={controller.online && !isOffline ? COLORS.success : null}
            title={controller.name}
            subtitle={describeController(controller, isOffline)}
            disabled={isOffline}
            onPress={onPress}
        />
    );
}
