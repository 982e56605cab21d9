import { memo } from 'react';
import { View } from 'react-native';
import { Checkbox, RadioButton } from 'react-native-paper';
import { tw, useTheme } from '../theme/index.js';
import { Field } from './Field.jsx';
import { Tappable } from './Tappable.jsx';
import { Text } from './Text.jsx';

// Paper's iOS kinds draw nothing until they are chosen.
const MARKS = { radio: RadioButton.Android, checkbox: Checkbox.Android };

/** The whole answer is the control, so its mark takes no tap, focus or role of its own. */
const Mark = memo(function PaperMark({ role, checked, ink }) {
  const Control = MARKS[role];
  return (
    <View aria-hidden pointerEvents="none" style={tw`-m-2`}>
      <Control
        role="none"
        tabIndex={-1}
        focusable={false}
        status={checked ? 'checked' : 'unchecked'}
        color={ink}
        uncheckedColor={ink}
      />
    </View>
  );
});

/** One answer. By itself, with the role of checkbox, it is a tick box. */
export function Choice({
  label,
  role = 'radio',
  checked,
  readOnly,
  invalid,
  tone = 'info',
  onPress,
  style,
}) {
  const { colors, tones } = useTheme();
  const restingInk = readOnly ? colors.muted : colors.text;
  const restingEdge = readOnly ? colors.border : colors.outline;
  const ink = checked ? tones[tone].ink : restingInk;
  const edge = checked ? ink : restingEdge;
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={!!checked}
      disabled={readOnly}
      onPress={onPress}
      style={[
        tw`max-w-full flex-row items-center justify-start gap-2 rounded-xl border px-3 py-2`,
        {
          backgroundColor: checked ? tones[tone].ground : colors.card,
          borderColor: invalid ? colors.error : edge,
        },
        style,
      ]}
    >
      <Mark role={role} checked={!!checked} ink={ink} />
      <Text color={ink} style={tw`shrink`}>
        {label}
      </Text>
    </Tappable>
  );
}

/**
 * `options` are {value, label}, and may have a `tone` for when chosen, or be `disabled`.
 * With `multiple`, the value is a list in the options' order. `stacked` gives each a line.
 */
export function ChoiceRow({
  options,
  value,
  onChange,
  multiple,
  stacked,
  readOnly,
  ...field
}) {
  const isChosen = option =>
    multiple ? !!value?.includes(option.value) : value === option.value;
  const toggled = tapped =>
    options
      .filter(option => isChosen(option) !== (option === tapped))
      .map(option => option.value);
  return (
    <Field {...field}>
      <View
        role={multiple ? 'group' : 'radiogroup'}
        aria-label={field.label}
        style={tw.style('gap-2', !stacked && 'flex-row flex-wrap')}
      >
        {options.map(option => (
          <Choice
            key={String(option.value)}
            role={multiple ? 'checkbox' : 'radio'}
            label={option.label}
            tone={option.tone}
            checked={isChosen(option)}
            readOnly={readOnly || option.disabled}
            invalid={!!field.error}
            onPress={() => onChange(multiple ? toggled(option) : option.value)}
            style={tw.style('grow', multiple && 'min-w-[30%]')}
          />
        ))}
      </View>
    </Field>
  );
}
