import { LinearGradient } from 'expo-linear-gradient';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { COLORS } from '../constants/theme';

/** A full screen whose content avoids the keyboard and the safe-area `edges` (all four by default). */
export default function Backdrop({ edges, children }) {
    return (
        <LinearGradient role="main" colors={COLORS.backdrop} style={styles.fill}>
            <KeyboardAvoidingView behavior="padding" style={styles.fill}>
                <SafeAreaView edges={edges} style={styles.fill}>
                    {children}
                </SafeAreaView>
            </KeyboardAvoidingView>
        </LinearGradient>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
