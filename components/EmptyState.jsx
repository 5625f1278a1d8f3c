import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import IconDisc from './IconDisc';
import Text from './Text';

export default function EmptyState({ icon, accent, title, message, children }) {
    return (
        <View style={styles.container}>
            <IconDisc icon={icon} accent={accent} size={64} />
            <Text variant="heading" style={styles.text}>
                {title}
            </Text>
            {message && (
                <Text tone="muted" style={styles.text}>
                    {message}
                </Text>
            )}
            {children && <View style={styles.action}>{children}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md, padding: SPACING.lg },
    action: { marginTop: SPACING.sm },
    text: { maxWidth: 400, textAlign: 'center' },
});
