// Each weight is a family of its own: with a fontWeight too, Android falls back to the system font.
const FONTS = {
  regular: 'Sarabun-Regular',
  semibold: 'Sarabun-SemiBold',
  bold: 'Sarabun-Bold',
};

const face = (weight, fontSize, lineHeight) => ({
  fontFamily: FONTS[weight],
  fontSize,
  lineHeight,
});

// The lines are tall because Thai stacks a tone mark on a vowel.
export const TYPE = {
  display: face('bold', 26, 40),
  title: face('bold', 20, 32),
  heading: face('bold', 18, 28),
  strong: face('bold', 16, 26),
  label: face('semibold', 16, 26),
  body: face('regular', 16, 26),
  smallLabel: face('semibold', 14, 22),
  small: face('regular', 14, 22),
};
