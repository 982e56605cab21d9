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

// Thai stacks a tone mark on a vowel, up to 1.29 em in Sarabun. A line under 1.7 em cuts it off.
export const TYPE = {
  display: face('bold', 26, 45),
  title: face('bold', 20, 35),
  heading: face('bold', 18, 32),
  strong: face('bold', 16, 28),
  label: face('semibold', 16, 28),
  body: face('regular', 16, 28),
  smallLabel: face('semibold', 14, 24),
  small: face('regular', 14, 24),
};
