import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_400Regular_Italic } from '@expo-google-fonts/geist/400Regular_Italic';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import type { FontSource } from 'expo-font';

import { fonts } from '../utils/theme';

/** Imported by weight, because each package's index bundles every weight. */
export const fontFiles: Record<string, FontSource> = {
  [fonts.regular]: Geist_400Regular,
  [fonts.italic]: Geist_400Regular_Italic,
  [fonts.semibold]: Geist_600SemiBold,
  [fonts.heading]: PlusJakartaSans_700Bold,
  [fonts.display]: PlusJakartaSans_800ExtraBold,
  Ionicons: require('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf'),
};
