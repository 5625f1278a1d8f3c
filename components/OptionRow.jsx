import { StyleSheet } from 'react-native';
import { CheckIcon } from '../constants/icons';
import { COLORS, getTintStyle, RADII, SPACING } from '../constants/theme';
import ItemSummary from './ItemSummary';
import Touchable from './Touchable';

export default function OptionRow({ isSelected = false, onPress, ...summaryProps }) {
    const accent = isSelected ? COLORS.scene : null;
    return (
        <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={[styles.row, getTintStyle(accent)]}>
            <ItemSummary accent={accent} {...summaryProps}>
                {isSelected && <CheckIcon size={22} color={accent} />}
            </ItemSummary>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 52,
        justifyContent: 'center',
        padding: SPACING.md,
        borderRadius: RADII.tile,
        borderWidth: 1,
        borderColor: 'transparent',
        backgroundColor: COLORS.control,
    },
});
