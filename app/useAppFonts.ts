import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

const FONT_SOURCES = { Manrope_500Medium, Manrope_700Bold, Manrope_800ExtraBold, ...Ionicons.font };

/** Returns true once loading has finished. After a failure the app renders with the system font. */
export function useAppFonts(): boolean {
    const [isLoaded, error] = useFonts(FONT_SOURCES);
    return isLoaded || error !== null;
}
