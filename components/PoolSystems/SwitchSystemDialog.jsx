import { ControllerIcon } from '../../constants/icons';
import { SPACING } from '../../constants/theme';
import { useIsOffline } from '../../hooks/connection';
import { useControllers } from '../../hooks/controllers';
import { usePool } from '../../hooks/pool';
import { t } from '../../locales';
import { describeController } from '../../utils/equipmentText';
import Dialog from '../Dialog';
import OptionRow from '../OptionRow';
import QueryState from '../QueryState';
import ScrollArea from '../ScrollArea';

export default function SwitchSystemDialog({ onSelect, onClose }) {
    const { controllerId } = usePool();
    const controllersQuery = useControllers();
    const isOffline = useIsOffline();

    function selectSystem(id) {
        if (id !== controllerId) {
            onSelect(id);
        }
        onClose();
    }

    return (
        <Dialog title={t('systems.switch')} onClose={onClose}>
            <QueryState query={controllersQuery}>
                {(controllers) => (
                    <ScrollArea role="radiogroup" aria-label={t('systems.title')} gap={SPACING.sm}>
                        {controllers.map((controller) => (
                            <OptionRow
                                key={controller.id}
                                icon={ControllerIcon}
                                title={controller.name}
                                subtitle={describeController(controller, isOffline)}
                                isSelected={controller.id === controllerId}
                                onPress={() => selectSystem(controller.id)}
                            />
                        ))}
                    </ScrollArea>
                )}
            </QueryState>
        </Dialog>
    );
}
