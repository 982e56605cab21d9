import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { tw, useTheme } from '../theme/index.js';
import { IconDisc } from './Icon.jsx';
import { Text } from './Text.jsx';

/** `text` says what to do next, and the children may be buttons that do it. */
export function EmptyState({ icon, tone = 'neutral', title, text, children }) {
  return (
    <View style={tw`items-center gap-1 px-4 py-6`}>
      <IconDisc
        name={icon}
        tone={tone}
        size={112}
        color={tone === 'neutral' ? 'outline' : undefined}
      />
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
    <View role="status" style={tw`grow items-center justify-center gap-3 p-8`}>
      <ActivityIndicator aria-hidden size="large" color={colors.link} />
      <Text color="muted">{t('common.loading')}</Text>
    </View>
  );
}

/** Stands in for what a failed query would have shown. */
export function Unreadable() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.unreadable')}
      text={t('common.unreadableAdvice')}
    />
  );
}
