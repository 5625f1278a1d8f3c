import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, COLORS, RADII } from '../constants/theme';

function IconDisc({ icon: Icon, accent, size = 40 }) {
    const backgroundColor = accent ? applyOpacity(accent, 0.18) : COLORS.border;
    return (
        <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
            <Icon size={size / 2} color={accent || COLORS.textMuted} strokeWidth={1.8} />
        </View>
    );
}

export default memo(IconDisc);

const styles = StyleSheet.create({
    disc: { borderRadius: RADII.pill, alignItems: 'center', justifyContent: 'center' },
});
