import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const fontAssets = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

export const typography = {
  title: { fontFamily: 'Inter_700Bold', fontSize: 38, lineHeight: 44, letterSpacing: -1.1 },
  sentence: { fontFamily: 'Inter_700Bold', fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  heading: { fontFamily: 'Inter_700Bold', fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  subheading: { fontFamily: 'Inter_600SemiBold', fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  button: { fontFamily: 'Inter_700Bold', fontSize: 18, lineHeight: 24 },
  row: { fontFamily: 'Inter_600SemiBold', fontSize: 17, lineHeight: 22 },
  rowLight: { fontFamily: 'Inter_500Medium', fontSize: 17, lineHeight: 22 },
  rowCompact: { fontFamily: 'Inter_500Medium', fontSize: 15, lineHeight: 20 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 17, lineHeight: 24 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: 'Inter_500Medium', fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: 'Inter_600SemiBold', fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
