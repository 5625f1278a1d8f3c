import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';

export default function Grid({ columnCount, gap = SPACING.sm, style, cellStyle, children }) {
    return (
        <View style={[styles.grid, { margin: -gap / 2 }, style]}>
            {Children.map(children, (child) => (
                <View style={[{ width: `${Math.floor(10000 / columnCount) / 100}%`, padding: gap / 2 }, cellStyle]}>
                    {child}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'flex-start' },
});
