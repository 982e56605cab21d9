import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Text, TightText } from '../components/index.js';
import { tw, useTheme } from '../theme/index.js';

export function Header({ navigation, options, back }) {
  const { t } = useTranslation();
  const { styles } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        tw`flex-row items-center`,
        styles.surface,
        { paddingTop: top, paddingLeft: left + 4, paddingRight: right + 4 },
      ]}
    >
      <View style={tw`min-h-14 min-w-12 justify-center`}>
        {back && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
      </View>
      <TightText>
        <Text
          role="heading"
          variant="heading"
          numberOfLines={2}
          style={tw`flex-1 text-center`}
        >
          {options.title}
        </Text>
      </TightText>
      <View style={tw`min-w-12`}>{options.headerRight?.()}</View>
    </View>
  );
}
