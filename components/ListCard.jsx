import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../constants/theme';
import Card from './Card';
import ItemSummary from './ItemSummary';
import Touchable from './Touchable';

/** A selectable item of a list-and-editor screen. `control` sits at its trailing edge and `footer` below it. */
export default function ListCard({ isSelected, onPress, control, footer, ...summaryProps }) {
    return (
        <Card
            role="group"
            aria-label={summaryProps.title}
            contentStyle={[styles.content, isSelected && styles.selected]}
        >
            <View style={styles.row}>
                <Touchable onPress={onPress} style={styles.summary}>
                    <ItemSummary {...summaryProps} />
                </Touchable>
                {control && <View style={styles.control}>{control}</View>}
            </View>
            {footer && <View style={styles.footer}>{footer}</View>}
        </Card>
    );
}

const styles = StyleSheet.create({
    selected: { borderColor: COLORS.selection },
    content: { padding: 0, gap: 0 },
    row: { flexDirection: 'row', alignItems: 'center' },
    summary: { flex: 1, padding: SPACING.lg, paddingRight: SPACING.sm, borderRadius: RADII.card },
    control: { paddingRight: SPACING.lg },
    footer: { gap: SPACING.md, padding: SPACING.lg, paddingTop: 0 },
});
