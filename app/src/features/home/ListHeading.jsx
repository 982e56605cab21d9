import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill, Tappable, Text } from '../../components/index.js';
import { tw } from '../../theme/index.js';

/** Names the list, and switches it between today's people and the suspected cases. */
export function ListHeading({ list, total, onChange }) {
  const { t } = useTranslation();
  const isOn = list === 'suspected';
  return (
    <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}>
      <Text role="heading" variant="heading">
        {t(`home.${list}`)}
        {total > 0 && ` (${total})`}
      </Text>
      <Tappable
        role="switch"
        aria-checked={isOn}
        aria-label={t('home.showSuspected')}
        onPress={() => onChange(isOn ? 'worklist' : 'suspected')}
        style={tw`max-w-full rounded-full`}
      >
        <Pill
          strong={isOn}
          tone={isOn ? 'danger' : 'neutral'}
          icon={isOn ? 'check' : 'filter-variant'}
          label={t('home.showSuspected')}
          style={tw`px-4 py-2`}
        />
      </Tappable>
    </View>
  );
}
