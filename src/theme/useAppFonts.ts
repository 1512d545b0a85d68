import { NotoSansEthiopic_400Regular } from '@expo-google-fonts/noto-sans-ethiopic/400Regular';
import { NotoSansEthiopic_600SemiBold } from '@expo-google-fonts/noto-sans-ethiopic/600SemiBold';
import { NotoSansEthiopic_700Bold } from '@expo-google-fonts/noto-sans-ethiopic/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { fontFamilies } from './tokens';

/** Loads the bundled fonts. Returns true once loading has ended; a failure leaves system fonts. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.regular]: NotoSansEthiopic_400Regular,
    [fontFamilies.semibold]: NotoSansEthiopic_600SemiBold,
    [fontFamilies.bold]: NotoSansEthiopic_700Bold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}
