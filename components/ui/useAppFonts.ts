import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

/** Loads the bundled fonts. Returns whether loading has ended; after an error, system fonts show. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    Literata_400Regular,
    Nunito_400Regular,
    Nunito_500Medium,
    Nunito_700Bold,
    Nunito_800ExtraBold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
