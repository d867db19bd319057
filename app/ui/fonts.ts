// One import per weight: the package's index would bundle all seven.
import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';

export const FONT_FAMILIES = {
  regular: 'IBMPlexSansArabic-Regular',
  semibold: 'IBMPlexSansArabic-SemiBold',
} as const;

export const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: IBMPlexSansArabic_400Regular,
  [FONT_FAMILIES.semibold]: IBMPlexSansArabic_600SemiBold,
};
