import { Pressable, StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { GripIcon } from '../../constants/icons';
import { COLORS, MIN_TARGET_SIZE, RADII, SPACING } from '../../constants/theme';
import { t } from '../../locales';
import { addHapticTick } from '../../utils/haptics';
import ItemSummary from '../ItemSummary';

// The arrow keys and a screen reader's actions move a tile without dragging.
const MOVE_OFFSETS = { ArrowUp: -1, ArrowDown: 1, moveUp: -1, moveDown: 1 };

export default function DraggableTileRow({ tile, onMove }) {
    const startDrag = useReorderableDrag();

    function handleMoveAction(actionName) {
        if (actionName in MOVE_OFFSETS) {
            onMove(MOVE_OFFSETS[actionName]);
        }
    }

    return (
        <View style={styles.row}>
            <ItemSummary
                icon={tile.icon}
                accent={tile.accent}
                title={tile.name}
                subtitle={t(`favourites.types.${tile.type}`)}
                titleLineCount={1}
            >
                <Pressable
                    role="button"
                    aria-label={t('favourites.reorder', { name: tile.name })}
                    accessibilityActions={['moveUp', 'moveDown'].map((name) => ({
                        name,
                        label: t(`favourites.${name}`),
                    }))}
                    onAccessibilityAction={(event) => handleMoveAction(event.nativeEvent.actionName)}
                    onKeyDown={(event) => handleMoveAction(event.key)}
                    onPressIn={addHapticTick(startDrag)}
                    delayPressIn={0}
                    style={styles.handle}
                >
                    <GripIcon size={24} color={COLORS.textMuted} />
                </Pressable>
            </ItemSummary>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        marginBottom: SPACING.sm,
        paddingVertical: SPACING.xs,
        paddingLeft: SPACING.md,
        borderRadius: RADII.tile,
        borderWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.dialog,
        userSelect: 'none',
    },
    handle: { width: 64, height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center', touchAction: 'none' },
});
