import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../components/index.js';
import { tw } from '../../theme/index.js';

export function Viewfinder({ isWrong }) {
  const { t } = useTranslation();
  return (
    <View style={tw`min-h-60 flex-1 items-center justify-center`}>
      <View
        style={[
          tw`h-56 w-56 rounded-3xl border-4`,
          // It must show on a white form, as well as in a dim room.
          { borderColor: tw.color(isWrong ? 'red-500' : 'blue-500') },
        ]}
      />
      {isWrong && (
        <Banner
          tone="danger"
          text={t('scan.notParticipant')}
          style={tw`absolute inset-x-0 bottom-0`}
        />
      )}
    </View>
  );
}
