import { View } from 'react-native';
import { Icon, Tappable, Text, TightText } from '../../components/index.js';
import { useAction } from '../../hooks/index.js';
import { tw, useTheme } from '../../theme/index.js';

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
  const { tones } = useTheme();
  const [press] = useAction(onPress);
  return (
    <Tappable
      onPress={() => press()}
      style={[
        tw`flex-1 items-center justify-start gap-0.5 rounded-2xl px-2 py-3`,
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
