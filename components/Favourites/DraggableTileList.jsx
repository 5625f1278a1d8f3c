import { GestureHandlerRootView } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import DraggableTileRow from './DraggableTileRow';

const CELL_ANIMATIONS = { opacity: 0.9, transform: [] };

export default function DraggableTileList({ tiles, onReorder }) {
    function moveTile({ from, to }) {
        if (to >= 0 && to < tiles.length) {
            onReorder(reorderItems(tiles, from, to));
        }
    }

    return (
        <GestureHandlerRootView>
            <ReorderableList
                id="tile-order"
                data={tiles}
                keyExtractor={(tile) => tile.id}
                initialNumToRender={tiles.length}
                cellAnimations={CELL_ANIMATIONS}
                onReorder={moveTile}
                renderItem={({ item, index }) => (
                    <DraggableTileRow tile={item} onMove={(offset) => moveTile({ from: index, to: index + offset })} />
                )}
            />
        </GestureHandlerRootView>
    );
}
