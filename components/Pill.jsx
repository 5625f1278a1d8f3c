import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../constants/theme';
import Text from './Text';

export default function Pill({ icon: Icon, iconColor = COLORS.textMuted, text, isMuted }) {
    return (
        <View style={styles.pill}>
            <View>
                <Icon size={18} color={iconColor} />
            </View>
            <Text variant="label" tone={isMuted ? 'muted' : 'default'} numberOfLines={1} style={styles.text}>
                {text}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    pill: {
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.sm,
        paddingVertical: SPACING.sm,
        paddingHorizontal: 14,
        borderRadius: RADII.pill,
        borderWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.card,
    },
    text: { flexShrink: 1, fontSize: 15 },
});
