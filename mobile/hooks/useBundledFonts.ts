import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular';
import { Lora_400Regular_Italic } from '@expo-google-fonts/lora/400Regular_Italic';
import { Lora_700Bold } from '@expo-google-fonts/lora/700Bold';
import { Lora_700Bold_Italic } from '@expo-google-fonts/lora/700Bold_Italic';
import { useFonts } from 'expo-font';
import { FONTS } from '@/constants/theme';

/** True once loading has ended. After a failure the system's font stands in, and the app still opens. */
export function useBundledFonts() {
  const [loaded, error] = useFonts({
    [FONTS.serif]: Lora_400Regular,
    [FONTS.serifItalic]: Lora_400Regular_Italic,
    [FONTS.serifBold]: Lora_700Bold,
    [FONTS.serifBoldItalic]: Lora_700Bold_Italic,
  });
  return loaded || error !== null;
}
