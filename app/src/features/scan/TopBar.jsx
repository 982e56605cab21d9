import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Text, TightText } from '../../components/index.js';
import { tw, useTheme } from '../../theme/index.js';

/** The scanner's header, which lies over the camera's picture. */
export function TopBar({ hint, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  return (
    <View
      style={[
        tw`flex-row items-center gap-2 pb-3 pl-3 pr-15`,
        { paddingTop: top + 12, backgroundColor: colors.backdrop },
      ]}
    >
      <IconButton
        icon="close"
        color="onFill"
        label={t('common.close')}
        onPress={onClose}
        style={tw`border border-white/40 bg-black/40`}
      />
      <TightText>
        <View style={tw`flex-1 items-center`}>
          <Text role="heading" variant="heading" color="onFill">
            {t('scan.title')}
          </Text>
          <Text variant="small" color="onFill" style={tw`text-center`}>
            {hint}
          </Text>
        </View>
      </TightText>
    </View>
  );
}
