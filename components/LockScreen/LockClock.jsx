import { StyleSheet, View } from 'react-native';
import { FONTS, SPACING } from '../../constants/theme';
import { useLayout } from '../../hooks/layout';
import { usePoolClock } from '../../hooks/status';
import StatusPills from '../StatusPills';
import Text from '../Text';

export default function LockClock() {
    const { width, height, isWide, isShort } = useLayout();
    const now = usePoolClock();
    const fontSize = Math.round(Math.min(width * (isWide ? 0.115 : 0.24), height * 0.18));
    return (
        <View style={styles.clock}>
            <Text variant="display" role="heading" style={{ fontSize, lineHeight: fontSize * 1.02 }}>
                {now.format('HH:mm')}
            </Text>
            <Text variant={isShort ? 'heading' : 'value'} tone="muted" style={styles.date}>
                {now.format('dddd D MMMM')}
            </Text>
            <StatusPills />
        </View>
    );
}

const styles = StyleSheet.create({
    clock: { gap: SPACING.xs },
    date: { fontFamily: FONTS.regular, marginBottom: SPACING.sm },
});
