import { View } from 'react-native';
import { useAction } from '../hooks/useAction.js';
import { tw, useTheme } from '../theme/index.js';
import { Icon } from './Icon.jsx';
import { Tappable } from './Tappable.jsx';
import { Text, TightText } from './Text.jsx';

export const TileRow = ({ children }) => (
  <View style={tw`flex-row gap-3`}>{children}</View>
);

/** A main action, large enough for a gloved thumb. Its children stand under the label. */
export function Tile({
  icon,
  label,
  detail,
  tone = 'info',
  onPress,
  children,
}) {
  const { styles, tones } = useTheme();
  const [press] = useAction(onPress);
  return (
    <Tappable
      onPress={() => press()}
      style={[
        tw`flex-1 items-center justify-start gap-0.5 rounded-xl px-2 py-3`,
        styles.raised,
        { backgroundColor: tones[tone].fill },
      ]}
    >
      <Icon
        name={icon}
        size={26}
        color="onFill"
        style={tw`mb-0.5 rounded-full bg-white/20 p-2`}
      />
      <TightText>
        <Text variant="label" color="onFill" style={tw`text-center`}>
          {label}
        </Text>
        {!!detail && (
          <Text variant="small" color="onFill" style={tw`text-center`}>
            {detail}
          </Text>
        )}
        {children}
      </TightText>
    </Tappable>
  );
}
