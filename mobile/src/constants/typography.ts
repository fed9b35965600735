import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { TextStyle } from 'react-native';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_800ExtraBold,
  ...MaterialIcons.font,
};

/** Each weight is its own family: Android ignores `fontWeight` for fonts loaded at run time. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  extraBold: 'Inter_800ExtraBold',
};

export const MAX_FONT_SCALE = 1.5;

export const typography = {
  amount: { fontFamily: fontFamilies.extraBold, fontSize: 34, lineHeight: 42, letterSpacing: -0.8 },
  display: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.6,
  },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: {
    fontFamily: fontFamilies.extraBold,
    fontSize: 18,
    lineHeight: 24,
    letterSpacing: -0.2,
  },
  button: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22 },
  bodyHeavy: { fontFamily: fontFamilies.extraBold, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  sectionLabel: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
