import { Nunito_400Regular } from '@expo-google-fonts/nunito/400Regular';
import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';

export const FONT_ASSETS = { Nunito_400Regular, Nunito_600SemiBold, Nunito_700Bold };

/** Each weight is its own family: with fontWeight, Android falls back to the system font. */
export const FONT_FAMILIES = {
  regular: 'Nunito_400Regular',
  semiBold: 'Nunito_600SemiBold',
  bold: 'Nunito_700Bold',
};
