import { View } from 'react-native';
import { tw } from '../theme/index.js';
import { Icon, IconDisc } from './Icon.jsx';
import { Tappable } from './Tappable.jsx';
import { Text } from './Text.jsx';

/** A line of a menu or a list. `right` replaces its arrow. */
export function ListRow({ icon, tone, label, detail, right, style, ...rest }) {
  return (
    <Tappable style={[tw`flex-row items-center gap-3 py-1`, style]} {...rest}>
      {icon && <IconDisc name={icon} tone={tone} size={40} />}
      <View style={tw`flex-1`}>
        <Text variant="label">{label}</Text>
        {!!detail && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {right ?? <Icon name="chevron-right" color="muted" />}
    </Tappable>
  );
}
