import { createContext, useContext } from 'react';
import { Text as NativeText } from 'react-native';
import { TYPE, useTheme } from '../theme/index.js';

export const TIGHT_SCALE = 1.3;
const MostScale = createContext(undefined);

/**
 * Text inside follows the phone's text size only so far. It is for bars that stay in view, which at
 * twice the size would leave no room for the form, and for narrow columns.
 */
export const TightText = ({ children }) => (
  <MostScale.Provider value={TIGHT_SCALE}>{children}</MostScale.Provider>
);

/** The limit that a TightText around this component sets, if any. */
export const useMostScale = () => useContext(MostScale);

/** `variant` is a key of TYPE. `color` is a key of the theme's colours, or a colour. */
export function Text({ variant = 'body', color = 'text', style, ...rest }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={useMostScale()}
      style={[TYPE[variant], { color: colors[color] ?? color }, style]}
      {...rest}
    />
  );
}
