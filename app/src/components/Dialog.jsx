import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tw, useTheme } from '../theme/index.js';
import { IconDisc } from './Icon.jsx';
import { Overlay } from './Overlay.jsx';
import { Text } from './Text.jsx';

/** Shows for as long as it is rendered. Its children are its fields and buttons. */
export function Dialog({ icon, tone, title, text, onDismiss, children }) {
  const { styles } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay
      label={title}
      onDismiss={onDismiss}
      style={[
        tw`items-center justify-center px-5`,
        { paddingTop: top + 16, paddingBottom: bottom + 16 },
      ]}
    >
      <View style={[styles.card, tw`w-full max-w-[400px] shrink rounded-3xl`]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={tw`gap-2 p-5`}
        >
          <View style={tw`mb-2 items-center gap-2`}>
            {icon && <IconDisc name={icon} tone={tone} size={56} />}
            <Text role="heading" variant="heading" style={tw`text-center`}>
              {title}
            </Text>
            {!!text && (
              <Text color="muted" style={tw`text-center`}>
                {text}
              </Text>
            )}
          </View>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}
