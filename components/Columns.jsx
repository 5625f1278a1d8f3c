import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/theme';
import { useLayout } from '../hooks/layout';

/** A row of full-height cards that fills the rest of a screen. */
export default function Columns({ children }) {
    const { isWide } = useLayout();
    const { bottom } = useSafeAreaInsets();
    return <View style={[styles.columns, !isWide && { marginBottom: bottom + SPACING.lg }]}>{children}</View>;
}

const styles = StyleSheet.create({
    columns: { flex: 1, flexDirection: 'row', gap: SPACING.md },
});
