import { Stack } from 'expo-router';
import AppShell from '../components/Shell/AppShell';
import { useAllowedRoute } from '../hooks/session';

export { default as SuspenseFallback } from '../components/LoadingState';

const GUARDED_ROUTES = ['sign-in', 'subscribe', 'link', 'locked', 'panel', 'phone'];
const SCREEN_OPTIONS = { headerShown: false, animation: 'none' };

/** The session allows exactly one of the guarded routes, so no URL or deep link bypasses the gate or the PIN. */
export default function RootLayout() {
    const allowedRoute = useAllowedRoute();
    return (
        <AppShell>
            <Stack screenOptions={SCREEN_OPTIONS}>
                {GUARDED_ROUTES.map((name) => (
                    <Stack.Protected key={name} guard={name === allowedRoute}>
                        <Stack.Screen name={name} />
                    </Stack.Protected>
                ))}
            </Stack>
        </AppShell>
    );
}
