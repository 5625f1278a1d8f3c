import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Card as PaperCard } from 'react-native-paper';
import { applyOpacity, COLORS, RADII, SPACING } from '../constants/theme';

const GLOW_DIRECTION = { start: { x: 0, y: 0 }, end: { x: 0.8, y: 0.8 } };

/** `accent` adds a glow and a border in that colour. `isFullHeight` fills the height of the enclosing row. */
export default function Card({ accent, isFullHeight = false, style, contentStyle, children, ...props }) {
    const borderColor = accent ? applyOpacity(accent, 0.38) : COLORS.border;
    return (
        <PaperCard
            mode="contained"
            style={[styles.card, isFullHeight && styles.fullHeight, style]}
            contentStyle={isFullHeight && styles.fill}
            {...props}
        >
            <View style={[styles.content, { borderColor }, isFullHeight && styles.fill, contentStyle]}>
                {accent && (
                    <LinearGradient
                        {...GLOW_DIRECTION}
                        colors={[applyOpacity(accent, 0.13), applyOpacity(accent, 0)]}
                        style={styles.glow}
                    />
                )}
                {children}
            </View>
        </PaperCard>
    );
}

const styles = StyleSheet.create({
    // On iOS, Paper paints a card's own background twice, which doubles a translucent colour.
    card: { borderRadius: RADII.card, backgroundColor: 'transparent' },
    fullHeight: { flex: 1, height: '100%' },
    fill: { flex: 1 },
    content: {
        padding: SPACING.lg,
        gap: SPACING.md,
        borderRadius: RADII.card,
        borderWidth: 1,
        backgroundColor: COLORS.card,
    },
    glow: { position: 'absolute', inset: 0, borderRadius: RADII.card - 1 },
});
