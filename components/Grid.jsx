import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';

const listIndexes = (length) => Array.from({ length }, (_, index) => index);

/** Equal columns. With `rowCount` the grid fills its parent in that many equal rows; otherwise rows fit their content. */
export default function Grid({ columnCount, rowCount, gap = SPACING.sm, columnGap = gap, children, ...props }) {
    const cells = Children.toArray(children);
    const fillStyle = rowCount !== undefined && styles.fill;

    function renderCell(index) {
        return (
            <View key={cells[index]?.key ?? index} style={styles.fill}>
                {cells[index]}
            </View>
        );
    }

    return (
        <View style={[{ gap }, fillStyle]} {...props}>
            {listIndexes(rowCount ?? Math.ceil(cells.length / columnCount)).map((rowIndex) => (
                <View key={rowIndex} style={[styles.row, { columnGap }, fillStyle]}>
                    {listIndexes(columnCount).map((columnIndex) => renderCell(rowIndex * columnCount + columnIndex))}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    fill: { flex: 1 },
});
