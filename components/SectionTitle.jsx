import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../constants/theme';
import Text from './Text';

export default function SectionTitle({ icon: Icon, title, note }) {
    return (
        <View style={styles.row}>
            {Icon && <Icon size={18} color={COLORS.textMuted} />}
            <Text variant="subheading" role="heading" aria-level={2} style={styles.title}>
                {title}
            </Text>
            {note && (
                <Text variant="caption" tone="muted">
                    {note}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    title: { flexGrow: 1, flexShrink: 1 },
});
