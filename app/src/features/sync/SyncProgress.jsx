import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Text } from '../../components/index.js';
import { tw, useTheme } from '../../theme/index.js';
import { describeSync } from './wording.js';

const FIRST_STAGE = { down: 'download', up: 'upload' };

/** The bar stays empty until the engine reports, so it never shows more than is done. */
export function SyncProgress({ direction, progress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { stage = FIRST_STAGE[direction], done, total } = progress ?? {};
  const percent = total > 0 ? Math.floor((100 * done) / total) : 0;
  const label = t(`sync.stage.${stage}`);
  return (
    <View style={tw`gap-1`}>
      <View style={tw`flex-row flex-wrap justify-between gap-x-2`}>
        <Text variant="label">{label}</Text>
        {total > 0 && <Text>{t('sync.progress', { done, total })}</Text>}
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[
          tw`h-3 overflow-hidden rounded-full`,
          { backgroundColor: colors.border },
        ]}
      >
        <View
          style={[
            tw`h-3 rounded-full`,
            { width: `${percent}%`, backgroundColor: colors.link },
          ]}
        />
      </View>
      <Text variant="small" color="muted">
        {t('sync.keepWorking')}
      </Text>
    </View>
  );
}

export function SyncOutcome({ entry }) {
  const { t } = useTranslation();
  const { tone, title, lines } = describeSync(entry, t);
  return (
    <View testID="sync-outcome">
      <Banner tone={tone} title={title} text={lines.join('\n')} />
    </View>
  );
}
