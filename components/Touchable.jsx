import { Pressable, StyleSheet } from 'react-native';
import { addHapticTick } from '../utils/haptics';

export default function Touchable({ onPress, style, ...props }) {
    return (
        <Pressable
            role="button"
            onPress={addHapticTick(onPress)}
            style={({ pressed }) => [styles.touchable, style, pressed && styles.pressed]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    touchable: { userSelect: 'none' },
    pressed: { opacity: 0.65 },
});
