import { StyleSheet, View } from 'react-native';
import { PIN_LENGTH } from '../../common/limits';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { t } from '../../locales';

export default function PinDots({ digitCount }) {
    return (
        <View accessible role="img" aria-label={t('pin.digitsEntered', { count: digitCount })} style={styles.dots}>
            {Array.from({ length: Math.max(PIN_LENGTH.min, digitCount) }, (_, index) => (
                <View key={index} style={[styles.dot, index < digitCount && styles.filledDot]} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    dots: { flexDirection: 'row', gap: SPACING.md, marginTop: SPACING.xs },
    dot: { width: 16, height: 16, borderRadius: RADII.pill, borderWidth: 1.5, borderColor: COLORS.textMuted },
    filledDot: { borderColor: COLORS.text, backgroundColor: COLORS.text },
});
