import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';

export default function ButtonRow({ justifyContent = 'flex-start', gap = SPACING.sm, children }) {
    return <View style={[styles.row, { justifyContent, gap }]}>{children}</View>;
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});
