import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { tw, useTheme } from '../theme/index.js';
import { IconDisc } from './Icon.jsx';
import { Text } from './Text.jsx';

/** `text` says what to do next, and the children may be buttons that do it. */
export function EmptyState({ icon, tone = 'neutral', title, text, children }) {
  return (
    <View style={tw`items-center gap-1 px-4 py-8`}>
      <IconDisc name={icon} tone={tone} size={80} />
      <Text role="heading" variant="heading" style={tw`mt-2 text-center`}>
        {title}
      </Text>
      {!!text && (
        <Text color="muted" style={tw`text-center`}>
          {text}
        </Text>
      )}
      {children && <View style={tw`mt-3 gap-2 self-stretch`}>{children}</View>}
    </View>
  );
}

export function Loading() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={tw`grow justify-center p-8`}>
      <ActivityIndicator
        aria-label={t('common.loading')}
        size="large"
        color={colors.link}
      />
    </View>
  );
}
