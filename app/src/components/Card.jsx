import { View } from 'react-native';
import { tw, useTheme } from '../theme/index.js';
import { IconDisc } from './Icon.jsx';
import { Text } from './Text.jsx';

/** One section of a screen. `right` stands at the end of the title's line. */
export function Card({ title, icon, tone, right, style, children, ...rest }) {
  const { styles } = useTheme();
  return (
    <View style={[styles.card, tw`gap-4 p-4`, style]} {...rest}>
      {title && (
        <View style={tw`flex-row flex-wrap items-center gap-x-3 gap-y-1`}>
          {icon && <IconDisc name={icon} tone={tone} size={36} />}
          <Text
            role="heading"
            variant="heading"
            style={tw`shrink grow basis-32`}
          >
            {title}
          </Text>
          {right}
        </View>
      )}
      {children}
    </View>
  );
}
