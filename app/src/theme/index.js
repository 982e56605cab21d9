import { useColorScheme } from 'react-native';
import tw from 'twrnc';
import { paletteFor } from './palette.js';
import { paperThemeFor } from './paperTheme.js';

export { tw };
export { TYPE } from './type.js';

function themeFor(dark) {
  const palette = paletteFor(dark);
  const { colors } = palette;
  const surface = { backgroundColor: colors.card, borderColor: colors.border };
  return {
    dark,
    ...palette,
    paper: paperThemeFor(dark, palette),
    styles: {
      page: tw.style('flex-1', { backgroundColor: colors.page }),
      column: tw`w-full max-w-[640px] self-center`,
      surface,
      card: tw.style('rounded-2xl border', surface),
      raised: { boxShadow: '0 3px 8px rgba(0, 0, 0, 0.2)' },
      divider: tw.style('h-px', { backgroundColor: colors.border }),
    },
  };
}

const LIGHT = themeFor(false);
export const DARK = themeFor(true);

export const useTheme = () => (useColorScheme() === 'dark' ? DARK : LIGHT);
