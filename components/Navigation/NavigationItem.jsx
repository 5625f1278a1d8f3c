import { StyleSheet } from 'react-native';
import { COLORS, MIN_TARGET_SIZE, RADII, SPACING } from '../../constants/theme';
import Text from '../Text';
import Touchable from '../Touchable';

export default function NavigationItem({ icon: Icon, label, isActive = false, style, onPress }) {
    return (
        <Touchable
            aria-current={isActive ? 'page' : undefined}
            accessibilityState={{ selected: isActive }}
            onPress={onPress}
            style={[styles.item, style]}
        >
            <Icon size={24} color={isActive ? COLORS.text : COLORS.textMuted} strokeWidth={1.8} />
            <Text variant="small" tone={isActive ? 'default' : 'muted'} numberOfLines={1} adjustsFontSizeToFit>
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    item: {
        minHeight: MIN_TARGET_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACING.xs,
        borderRadius: RADII.tile,
    },
});
