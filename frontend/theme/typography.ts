import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_500Medium } from '@expo-google-fonts/ibm-plex-sans-arabic/500Medium';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { I18nManager } from 'react-native';

export const fontAssets = {
  Poppins_400Regular,
  Poppins_500Medium,
  Poppins_600SemiBold,
  Poppins_700Bold,
  IBMPlexSansArabic_400Regular,
  IBMPlexSansArabic_500Medium,
  IBMPlexSansArabic_600SemiBold,
  IBMPlexSansArabic_700Bold,
};

const WEIGHT_SUFFIXES = { regular: '400Regular', medium: '500Medium', semibold: '600SemiBold', bold: '700Bold' };

export type FontWeight = keyof typeof WEIGHT_SUFFIXES;

/** Android does not apply `fontWeight` to a loaded font, so each weight is its own family. */
export function getFontFamily(weight: FontWeight, isArabic: boolean): string {
  return `${isArabic ? 'IBMPlexSansArabic' : 'Poppins'}_${WEIGHT_SUFFIXES[weight]}`;
}

export const MAX_FONT_SCALE = 2;
/** The limit for text that is already large, that stays on screen while the content scrolls, or that has a narrow column. */
export const MAX_COMPACT_FONT_SCALE = 1.4;

export const textVariants = {
  display: { fontSize: 40, lineHeight: 52, weight: 'bold' },
  title: { fontSize: 28, lineHeight: 40, weight: 'bold' },
  figure: { fontSize: 24, lineHeight: 34, weight: 'bold' },
  heading: { fontSize: 18, lineHeight: 27, weight: 'semibold' },
  label: { fontSize: 15, lineHeight: 23, weight: 'semibold' },
  body: { fontSize: 15, lineHeight: 23, weight: 'regular' },
  caption: { fontSize: 13, lineHeight: 20, weight: 'regular' },
  small: { fontSize: 11, lineHeight: 17, weight: 'medium' },
} satisfies Record<string, { fontSize: number; lineHeight: number; weight: FontWeight }>;

export type TextVariant = keyof typeof textVariants;

/** Returns the `textAlign` of a Text for a physical side. React Native swaps the two in a right-to-left layout. */
export function getTextAlign(isRightSide: boolean): 'left' | 'right' {
  return isRightSide === Boolean(I18nManager.isRTL) ? 'left' : 'right';
}
