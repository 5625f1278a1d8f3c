import { StyleSheet, View } from 'react-native';
import { ChevronRightIcon } from '../constants/icons';
import { COLORS, RADII } from '../constants/theme';
import ItemSummary from './ItemSummary';
import Touchable from './Touchable';

/** With `onPress` the row is a button with a chevron. Otherwise `children` are its controls. */
export default function ListRow({ onPress, disabled, children, ...summaryProps }) {
    if (!onPress) {
        return (
            <View style={styles.row}>
                <ItemSummary {...summaryProps}>{children}</ItemSummary>
            </View>
        );
    }
    return (
        <Touchable disabled={disabled} onPress={onPress} style={styles.row}>
            <ItemSummary isMuted={disabled} {...summaryProps}>
                <ChevronRightIcon size={20} color={COLORS.textMuted} />
            </ItemSummary>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: 52, justifyContent: 'center', borderRadius: RADII.control },
});
