import { useRef } from 'react';
import { View } from 'react-native';
import { OtpInput } from 'react-native-otp-entry';
import { arabicDigits } from '../../../../protocol/text.js';
import { Text, TIGHT_SCALE } from '../../components/index.js';
import { useAction } from '../../hooks/index.js';
import { PIN_LENGTH } from '../../session/pin.js';
import { TYPE, tw, useTheme } from '../../theme/index.js';

/** Six boxes that call `onPin` when full, and are empty again once it has answered. */
export function PinEntry({ label, error, onBrand, onPin }) {
  const { colors } = useTheme();
  const boxes = useRef(null);

  const [submit] = useAction(async pin => {
    try {
      await onPin(pin);
    } finally {
      boxes.current?.clear();
    }
  });

  return (
    <View style={tw`w-full max-w-[340px] gap-2 self-center`}>
      <OtpInput
        ref={boxes}
        secureTextEntry
        hideStick
        type="numeric"
        numberOfDigits={PIN_LENGTH}
        onFilled={submit}
        textProps={{ 'aria-hidden': true, maxFontSizeMultiplier: TIGHT_SCALE }}
        textInputProps={{
          'aria-label': label,
          // Its defaults would offer codes from text messages.
          autoComplete: 'off',
          textContentType: 'none',
          onChangeText: text =>
            boxes.current.setValue(arabicDigits(text).replace(/\D/g, '')),
        }}
        theme={{
          containerStyle: tw`gap-1`,
          pinCodeContainerStyle: tw.style('h-14 w-12 shrink', {
            backgroundColor: colors.card,
            borderColor: colors.outline,
          }),
          focusedPinCodeContainerStyle: tw.style('border-[3px]', {
            borderColor: onBrand ? colors.onBrandFocus : colors.link,
          }),
          pinCodeTextStyle: { ...TYPE.display, color: colors.text },
        }}
      />
      {!!error && (
        <Text
          role="alert"
          aria-live="polite"
          variant="label"
          color={onBrand ? 'onBrandError' : 'error'}
          style={tw`text-center`}
        >
          {error}
        </Text>
      )}
    </View>
  );
}
