import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { tw, useTheme } from '../theme/index.js';
import { IconButton } from './Button.jsx';
import { Overlay } from './Overlay.jsx';
import { Text } from './Text.jsx';
import { useSlideIn } from './useSlideIn.js';

const HEIGHT = 480;

// A component of its own, since the overlay mounts it a render later, and only then can it slide.
function Panel({ title, onDismiss, children }) {
  const { t } = useTranslation();
  const { colors, styles } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const slide = useSlideIn(HEIGHT);
  return (
    <Animated.View
      style={[
        styles.column,
        tw`shrink gap-2 rounded-t-3xl px-4 pt-3`,
        { height: HEIGHT, backgroundColor: colors.card, paddingBottom: bottom },
        slide,
      ]}
    >
      <View style={[styles.divider, tw`h-1 w-12 self-center rounded-full`]} />
      <View style={tw`flex-row items-center`}>
        <Text role="heading" variant="heading" style={tw`flex-1`}>
          {title}
        </Text>
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={onDismiss}
          style={{ backgroundColor: colors.page }}
        />
      </View>
      {children}
    </Animated.View>
  );
}

/** Rises from the bottom, for as long as it is rendered. */
export function Sheet(props) {
  const { top } = useSafeAreaInsets();
  return (
    <Overlay
      label={props.title}
      onDismiss={props.onDismiss}
      style={[tw`justify-end overflow-hidden`, { paddingTop: top + 24 }]}
    >
      <Panel {...props} />
    </Overlay>
  );
}
