import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';

export const FONT_FILES = { Nunito_500Medium, Nunito_700Bold, Nunito_800ExtraBold };

// Each weight is a family of its own: Android ignores `fontWeight` on a font loaded at run time.
const face = (fontFamily: keyof typeof FONT_FILES, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const typography = {
  display: face('Nunito_800ExtraBold', 32, 40),
  title: face('Nunito_800ExtraBold', 24, 30),
  header: face('Nunito_800ExtraBold', 20, 26),
  cardTitle: face('Nunito_700Bold', 18, 24),
  body: face('Nunito_500Medium', 16, 22),
  strong: face('Nunito_700Bold', 16, 22),
  secondary: face('Nunito_500Medium', 14, 20),
  label: face('Nunito_700Bold', 14, 20),
  caption: face('Nunito_700Bold', 12, 16),
};
