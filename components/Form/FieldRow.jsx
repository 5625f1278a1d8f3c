import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, SPACING } from '../../constants/theme';
import Text from '../Text';

/** A label with its control at the trailing edge. */
export default function FieldRow({ label, children }) {
    return (
        <View style={styles.row}>
            <Text tone="muted" style={styles.label}>
                {label}
            </Text>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    label: { flex: 1 },
});
