import lightUri from '@fontsource/inter/files/inter-latin-300-normal.woff2';
import regularUri from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import mediumUri from '@fontsource/inter/files/inter-latin-500-normal.woff2';
import semiBoldUri from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import { FontDisplay, useFonts } from 'expo-font';
import '../assets/web.css';

/** Starts loading the bundled fonts. A browser swaps them in on arrival, so rendering does not wait. */
export function useAssetsReady() {
    useFonts({
        InterLight: { uri: lightUri, display: FontDisplay.SWAP },
        InterRegular: { uri: regularUri, display: FontDisplay.SWAP },
        InterMedium: { uri: mediumUri, display: FontDisplay.SWAP },
        InterSemiBold: { uri: semiBoldUri, display: FontDisplay.SWAP },
    });
    return true;
}
