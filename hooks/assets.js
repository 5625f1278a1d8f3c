import { Inter_300Light as InterLight } from '@expo-google-fonts/inter/300Light';
import { Inter_400Regular as InterRegular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium as InterMedium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold as InterSemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { useFonts } from 'expo-font';

/** Loads the bundled fonts and returns whether text can be drawn. */
export function useAssetsReady() {
    const [isLoaded, error] = useFonts({ InterLight, InterRegular, InterMedium, InterSemiBold });
    return isLoaded || error !== null;
}
