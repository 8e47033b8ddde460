import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import createIconSet from '@expo/vector-icons/createIconSet';

import iconGlyphs from './iconGlyphs.json';
import { FONT_FAMILIES } from './tokens';

export const IconSet = createIconSet(iconGlyphs, 'maksab-icons', require('../../assets/icons.ttf'));

export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: IBMPlexSansArabic_400Regular,
  [FONT_FAMILIES.semibold]: IBMPlexSansArabic_600SemiBold,
  [FONT_FAMILIES.bold]: IBMPlexSansArabic_700Bold,
  ...IconSet.font,
};
