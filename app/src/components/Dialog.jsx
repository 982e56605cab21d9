import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tw, useTheme } from '../theme/index.js';
import { Button } from './Button.jsx';
import { IconDisc } from './Icon.jsx';
import { Overlay } from './Overlay.jsx';
import { Text, TightText } from './Text.jsx';

/** Two stand side by side if they fit, the first at the right. They stay in view while the text scrolls. */
const Buttons = ({ buttons }) => (
  <View
    style={tw.style(
      'gap-3 px-6 pb-6 pt-3',
      buttons.length === 2 && 'flex-row-reverse flex-wrap',
    )}
  >
    <TightText>
      {buttons.map(button => (
        <Button
          key={button.label}
          style={tw`min-w-28 max-w-full grow`}
          {...button}
        />
      ))}
    </TightText>
  </View>
);

/**
 * Shows for as long as it is rendered. Its children are its fields, `actions` are the props of its
 * buttons, and `cancel` renames the button that dismisses it.
 */
export function Dialog({
  icon,
  tone,
  title,
  text,
  actions,
  cancel,
  onDismiss,
  children,
}) {
  const { t } = useTranslation();
  const { styles } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const dismissal = {
    kind: 'neutral',
    label: cancel ?? t('common.cancel'),
    onPress: onDismiss,
  };
  return (
    <Overlay
      label={title}
      onDismiss={onDismiss}
      style={[
        tw`items-center justify-center px-5`,
        { paddingTop: top + 16, paddingBottom: bottom + 16 },
      ]}
    >
      <View
        style={[
          styles.card,
          styles.raised,
          tw`w-full max-w-[400px] shrink rounded-[28px]`,
        ]}
      >
        <ScrollView
          // A keyboard needs a stop here, to scroll a long text.
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={tw`gap-3 px-6 pb-1 pt-6`}
        >
          <View style={tw`items-center gap-2`}>
            {icon && <IconDisc name={icon} tone={tone} size={80} />}
            <TightText>
              <Text role="heading" variant="title" style={tw`text-center`}>
                {title}
              </Text>
            </TightText>
            {!!text && (
              <Text color="muted" style={tw`text-center`}>
                {text}
              </Text>
            )}
          </View>
          {children}
        </ScrollView>
        <Buttons buttons={[...actions, dismissal]} />
      </View>
    </Overlay>
  );
}
