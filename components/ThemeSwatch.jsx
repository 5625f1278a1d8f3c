import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { DISABLED_OPACITY } from '../constants/theme';
import { getThemeSwatch } from '../utils/themeSwatches';

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

export default function ThemeSwatch({ theme }) {
    return (
        <LinearGradient
            {...DIAGONAL}
            colors={getThemeSwatch(theme)}
            style={[styles.swatch, theme === null && styles.dimmed]}
        />
    );
}

const styles = StyleSheet.create({
    swatch: { width: 28, height: 28, borderRadius: 14 },
    dimmed: { opacity: DISABLED_OPACITY },
});
