import type {TextStyle} from 'react-native';

/** PostScript names. The family selects the weight, so no style sets `fontWeight`. */
export const fonts = {
  displayExtraBold: 'BricolageGrotesque-ExtraBold',
  displayBold: 'BricolageGrotesque-Bold',
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
} as const;

export type FontName = keyof typeof fonts;

function defineVariant(
  font: FontName,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle {
  return {fontFamily: fonts[font], fontSize, lineHeight, letterSpacing};
}

export const typography = {
  displayLarge: defineVariant('displayExtraBold', 44, 48, -0.4),
  display: defineVariant('displayExtraBold', 34, 38, -0.8),
  title: defineVariant('displayExtraBold', 28, 32, -0.6),
  heading: defineVariant('displayBold', 22, 28, -0.3),
  subheading: defineVariant('displayBold', 18, 23, -0.2),
  code: defineVariant('bold', 28, 32),
  button: defineVariant('bold', 17, 22),
  body: defineVariant('medium', 16, 22),
  strong: defineVariant('bold', 16, 22),
  explanation: defineVariant('medium', 15, 21),
  small: defineVariant('medium', 14, 20),
  label: defineVariant('bold', 14, 18),
  caption: defineVariant('semiBold', 12, 16),
  overline: {...defineVariant('bold', 12, 16, 1), textTransform: 'uppercase'},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const maxFontScales = {large: 1.3, regular: 2} as const;

const largeVariants: TextVariant[] = [
  'displayLarge',
  'display',
  'title',
  'code',
];

export function getMaxFontScale(variant: TextVariant): number {
  return largeVariants.includes(variant)
    ? maxFontScales.large
    : maxFontScales.regular;
}
