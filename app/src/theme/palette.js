import tw from 'twrnc';

const named = names =>
  Object.fromEntries(
    Object.entries(names).map(([use, name]) => [use, tw.color(name)]),
  );

const HUES = {
  neutral: 'gray',
  info: 'blue',
  success: 'emerald',
  warning: 'amber',
  danger: 'red',
  // For an action that must not look like a status.
  accent: 'violet',
};

export function paletteFor(dark) {
  const pick = (inLight, inDark) => (dark ? inDark : inLight);

  const colors = named({
    page: pick('gray-100', 'gray-900'),
    card: pick('white', 'gray-800'),
    border: pick('gray-200', 'gray-700'),
    outline: pick('gray-500', 'gray-400'),
    text: pick('gray-900', 'gray-50'),
    muted: pick('gray-600', 'gray-300'),
    action: 'blue-600',
    link: pick('blue-700', 'blue-300'),
    error: pick('red-700', 'red-300'),
    onFill: 'white',
    backdrop: 'black/60',
    brand: pick('teal-800', 'teal-900'),
    brandGround: pick('teal-50', 'gray-900'),
    brandText: pick('teal-800', 'teal-200'),
    brandEcho: pick('teal-100', 'gray-800'),
    onBrandMuted: 'teal-100',
    onBrandHint: 'gray-300',
    onBrandError: 'red-200',
    onBrandFocus: 'teal-400',
  });

  // `ink` is written on `ground`, and white on `fill`.
  const toneOf = hue =>
    named({
      ground: `${hue}-${hue === 'gray' ? pick(200, 700) : pick(100, 900)}`,
      ink: `${hue}-${pick(800, 200)}`,
      fill: `${hue}-${hue === 'blue' ? 600 : 700}`,
    });
  const tones = Object.fromEntries(
    Object.entries(HUES).map(([tone, hue]) => [tone, toneOf(hue)]),
  );

  return { colors, tones };
}
