import { BlurTargetView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import { useHasOpenDialog } from '../../hooks/dialogStack';

/** Hides the current route from screen readers and keyboard focus while a dialog covers it. */
export default function PageLayer({ ref, children }) {
    const isCovered = useHasOpenDialog();
    return (
        <View aria-hidden={isCovered} inert={isCovered} collapsable={false} style={styles.fill}>
            <BlurTargetView ref={ref} style={styles.fill}>
                {children}
            </BlurTargetView>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
