import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconDisc, Text } from '../../components/index.js';
import { tw } from '../../theme/index.js';
import { describeAge, fullName } from '../../utils/describeRecord.js';

/** Who a screen is about. It goes in a Screen's `top`, so that it stays in view. */
export function PersonStrip({ person, right }) {
  const { t } = useTranslation();
  return (
    <View style={tw`flex-row items-center gap-3`}>
      <IconDisc name="account" size={40} />
      <View accessible style={tw`flex-1`}>
        <Text variant="label" numberOfLines={2}>
          {fullName(person)}
        </Text>
        <View
          style={tw`flex-row flex-wrap items-center justify-between gap-x-2`}
        >
          <Text variant="small" color="muted" style={tw`py-0.5`}>
            {person.programId} · {describeAge(person.birthDate, { t })}
          </Text>
          {right}
        </View>
      </View>
    </View>
  );
}
