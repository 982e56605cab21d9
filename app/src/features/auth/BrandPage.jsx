import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text, TightText } from '../../components/index.js';
import { tw, useTheme } from '../../theme/index.js';
import { LanguageSwitch } from './LanguageSwitch.jsx';
import { Mark } from './Mark.jsx';

const ECHO_SIZES = [260, 420, 580, 740, 900];

/** Rings that spread from the top edge, as sound does from a probe. */
function Echoes() {
  const { colors } = useTheme();
  return (
    <View
      pointerEvents="none"
      style={tw`absolute inset-0 items-center overflow-hidden`}
    >
      {ECHO_SIZES.map(size => (
        <View
          key={size}
          style={[
            tw`absolute rounded-full border-[28px]`,
            {
              width: size,
              height: size,
              top: -size / 2,
              borderColor: colors.brandEcho,
            },
          ]}
        />
      ))}
    </View>
  );
}

/** The mark above a teal sheet. The top gives way to a keyboard, so that the first field stays in view. */
export function BrandPage({ title, text, children }) {
  const { t } = useTranslation();
  const { colors, styles } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const sides = { paddingLeft: left + 28, paddingRight: right + 28 };
  return (
    <View
      style={[
        tw`flex-1`,
        { backgroundColor: colors.brandGround, paddingTop: top },
      ]}
    >
      <Echoes />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`grow`}
      >
        <TightText>
          <View style={[tw`grow-[3] justify-center pb-5 pt-10`, sides]}>
            <View style={tw`flex-row items-center justify-center gap-3`}>
              <Mark size={64} />
              <View style={tw`shrink`}>
                <Text variant="display" color="brandText">
                  {t('common.appName')}
                </Text>
                <Text variant="small" color="muted">
                  {t('auth.tagline')}
                </Text>
              </View>
            </View>
            <LanguageSwitch
              style={[tw`absolute top-0`, { right: right + 8 }]}
            />
          </View>
        </TightText>
        <View
          style={[
            tw`grow rounded-t-[44px] pt-6`,
            { backgroundColor: colors.brand, paddingBottom: bottom + 16 },
            sides,
          ]}
        >
          <View style={[styles.column, tw`max-w-[420px] gap-3`]}>
            <View style={tw`items-center`}>
              <Text
                role="heading"
                variant="title"
                color="onFill"
                style={tw`text-center`}
              >
                {title}
              </Text>
              {!!text && (
                <Text color="onBrandMuted" style={tw`text-center`}>
                  {text}
                </Text>
              )}
            </View>
            {children}
          </View>
        </View>
      </ScrollView>
    </View>
  );
}
