import { Stack } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import Rail from '../../components/Navigation/Rail';
import ScreenPreloader from '../../components/Shell/ScreenPreloader';
import { usePinSessionLifecycle } from '../../hooks/pinSession';
import { useIsOwner } from '../../hooks/session';

const OWNER_ROUTES = ['scenes', 'heat', 'guests', 'favourites', 'activity', 'settings'];
const SCREEN_OPTIONS = { headerShown: false, animation: 'none' };

export default function PanelLayout() {
    const isOwner = useIsOwner();
    usePinSessionLifecycle();
    return (
        <View style={styles.layout}>
            <Rail />
            <View style={styles.content}>
                <Stack screenOptions={SCREEN_OPTIONS}>
                    <Stack.Screen name="index" />
                    <Stack.Protected guard={isOwner}>
                        {OWNER_ROUTES.map((name) => (
                            <Stack.Screen key={name} name={name} />
                        ))}
                    </Stack.Protected>
                </Stack>
            </View>
            {isOwner && <ScreenPreloader />}
        </View>
    );
}

const styles = StyleSheet.create({
    layout: { flex: 1, flexDirection: 'row' },
    content: { flex: 1 },
});
