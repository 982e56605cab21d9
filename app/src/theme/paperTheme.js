import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { TYPE } from './type.js';

const FACES = {
  display: TYPE.display,
  headline: TYPE.title,
  title: TYPE.heading,
  label: TYPE.label,
  body: TYPE.body,
  default: { fontFamily: TYPE.body.fontFamily },
};

const fonts = Object.fromEntries(
  Object.keys(MD3LightTheme.fonts).map(variant => [
    variant,
    {
      ...FACES[variant.replace(/Small|Medium|Large/, '')],
      fontWeight: 'normal',
      letterSpacing: 0,
    },
  ]),
);

export function paperThemeFor(dark, { colors, tones }) {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts,
    colors: {
      ...base.colors,
      primary: colors.link,
      onPrimary: colors.card,
      primaryContainer: tones.info.ground,
      onPrimaryContainer: tones.info.ink,
      secondaryContainer: tones.info.ground,
      onSecondaryContainer: tones.info.ink,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.border,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.error,
      backdrop: colors.backdrop,
      elevation: {
        level0: 'transparent',
        level1: colors.card,
        level2: colors.card,
        level3: colors.card,
        level4: colors.card,
        level5: colors.card,
      },
    },
  };
}
