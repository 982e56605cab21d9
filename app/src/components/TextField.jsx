import { Platform, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { TYPE, tw, useTheme } from '../theme/index.js';
import { useCovered } from './Coverable.jsx';
import { Field } from './Field.jsx';
import { Icon } from './Icon.jsx';
import { useMostScale } from './Text.jsx';

/** Props for a date. A pad of digits alone has nothing to put between day, month and year. */
export const DATE_KEYPAD = {
  keyboardType: Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'phone-pad',
};

const outlined = (colors, readOnly) => ({
  mode: 'outlined',
  placeholderTextColor: colors.outline,
  outlineColor: readOnly ? colors.border : colors.outline,
  outlineStyle: tw`rounded-xl`,
  style: { backgroundColor: readOnly ? colors.page : colors.card },
});

const underlined = colors => ({
  mode: 'flat',
  textColor: colors.onFill,
  placeholderTextColor: colors.onBrandHint,
  underlineColor: colors.onFill,
  activeUnderlineColor: colors.onBrandFocus,
  underlineStyle: tw`h-0.5`,
  theme: { colors: { error: colors.onBrandError } },
  style: { height: 48, paddingHorizontal: 0, backgroundColor: 'transparent' },
});

/** `icon` stands at its start and `right`, an IconButton, at its end. Other props go to the input. */
export function TextField({
  label,
  hideLabel,
  required,
  hint,
  error,
  onBrand,
  readOnly,
  icon,
  right,
  value,
  style,
  ...input
}) {
  const { colors } = useTheme();
  const covered = useCovered();
  return (
    <Field
      label={hideLabel ? undefined : label}
      {...{ required, hint, error, onBrand, style }}
    >
      <View>
        <TextInput
          aria-label={label}
          aria-required={required}
          aria-invalid={!!error}
          accessibilityHint={error || hint}
          value={value ?? ''}
          error={!!error}
          editable={!readOnly && !covered}
          maxFontSizeMultiplier={useMostScale()}
          // Participants' details stay out of the keyboard's and the system's suggestions.
          autoComplete="off"
          autoCorrect={false}
          {...(onBrand ? underlined(colors) : outlined(colors, readOnly))}
          contentStyle={tw.style(
            onBrand && 'h-12',
            icon && 'pl-11',
            right && 'pr-12',
            input.multiline && 'min-h-24 py-3',
            input.multiline && { lineHeight: TYPE.body.lineHeight },
          )}
          {...input}
        />
        {icon && (
          <View
            pointerEvents="none"
            style={tw`absolute inset-y-0 left-3 z-10 justify-center`}
          >
            <Icon name={icon} color="muted" />
          </View>
        )}
        {right && (
          <View style={tw`absolute inset-y-0 right-1 z-10 justify-center`}>
            {right}
          </View>
        )}
      </View>
    </Field>
  );
}
