import { StyleSheet } from 'react-native';
import { COLORS, DISABLED_OPACITY, MIN_TARGET_SIZE, RADII } from '../constants/theme';
import Touchable from './Touchable';

export default function IconButton({ icon: Icon, label, color = COLORS.text, disabled, style, onPress }) {
    return (
        <Touchable
            aria-label={label}
            disabled={disabled}
            onPress={onPress}
            style={[styles.button, style, disabled && styles.disabled]}
        >
            <Icon size={24} color={color} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: MIN_TARGET_SIZE,
        height: MIN_TARGET_SIZE,
        borderRadius: RADII.pill,
        alignItems: 'center',
        justifyContent: 'center',
    },
    disabled: { opacity: DISABLED_OPACITY },
});
