import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import IconDisc from './IconDisc';
import Text from './Text';

/** An icon disc beside a title and its detail lines, with `children` at the trailing edge. */
export default function ItemSummary({ icon, accent, title, subtitle, warning, isMuted, titleLineCount = 2, children }) {
    return (
        <View style={styles.summary}>
            {icon && <IconDisc icon={icon} accent={accent} />}
            <View style={styles.text}>
                <Text variant="label" tone={isMuted ? 'muted' : 'default'} numberOfLines={titleLineCount}>
                    {title}
                </Text>
                {Boolean(subtitle) && (
                    <Text variant="caption" tone="muted">
                        {subtitle}
                    </Text>
                )}
                {Boolean(warning) && (
                    <Text variant="caption" tone="warning">
                        {warning}
                    </Text>
                )}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md - 2 },
    text: { flex: 1, gap: 1 },
});
