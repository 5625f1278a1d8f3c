import { EditIcon, SlidersIcon } from '../../constants/icons';
import { COLORS, SPACING } from '../../constants/theme';
import { useEditor } from '../../hooks/editor';
import { saveCircuit, useStatus } from '../../hooks/status';
import { t } from '../../locales';
import { getCircuitAppearance } from '../../utils/appearance';
import Dialog from '../Dialog';
import EmptyState from '../EmptyState';
import FormDialog from '../Form/FormDialog';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import SavingToggle from '../SavingToggle';
import ScrollArea from '../ScrollArea';
import CircuitNameForm from './CircuitNameForm';

export default function EquipmentDialog({ onClose }) {
    const circuits = useStatus().allCircuits.filter((circuit) => !circuit.missing);
    const editor = useEditor(circuits);

    function renderCircuit(circuit) {
        const { id, name, hidden } = circuit;
        return (
            <ListRow
                key={id}
                icon={getCircuitAppearance(circuit).icon}
                title={name}
                subtitle={t(hidden ? 'settings.hidden' : 'settings.shown')}
                isMuted={hidden}
            >
                <IconButton
                    icon={EditIcon}
                    label={t('settings.rename', { name })}
                    color={COLORS.textMuted}
                    onPress={() => editor.open(circuit)}
                />
                <SavingToggle
                    label={t('settings.show', { name })}
                    value={!hidden}
                    onSave={(isShown) => saveCircuit({ id, hidden: !isShown })}
                />
            </ListRow>
        );
    }

    return (
        <>
            <Dialog title={t('settings.circuits')} width={560} onClose={onClose}>
                <ScrollArea gap={SPACING.sm}>
                    {circuits.map(renderCircuit)}
                    {circuits.length === 0 && (
                        <EmptyState
                            icon={SlidersIcon}
                            title={t('equipment.emptyTitle')}
                            message={t('equipment.emptyMessage')}
                        />
                    )}
                </ScrollArea>
            </Dialog>
            {editor.isOpen && (
                <FormDialog title={t('settings.rename', { name: editor.item.name })} onClose={editor.close}>
                    <CircuitNameForm circuit={editor.item} onClose={editor.close} />
                </FormDialog>
            )}
        </>
    );
}
