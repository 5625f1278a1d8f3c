import { Stack } from 'expo-router';
import ScreenPreloader from '../../components/Shell/ScreenPreloader';

// Puts the tabs under a screen that a deep link or a reload opens, so that its back button has a destination.
export const unstable_settings = { anchor: '(tabs)' };

const SCREEN_OPTIONS = { headerShown: false };

export default function PhoneLayout() {
    return (
        <>
            <Stack screenOptions={SCREEN_OPTIONS} />
            <ScreenPreloader />
        </>
    );
}
