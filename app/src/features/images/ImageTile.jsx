import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Button, Icon, Pill, Tappable, Text } from '../../components/index.js';
import { tw, useTheme } from '../../theme/index.js';
import { causeKey } from '../sync/wording.js';

const STATES = {
  pending: { tone: 'neutral', icon: 'cloud-upload-outline' },
  uploading: { tone: 'info', icon: 'progress-upload' },
  uploaded: { tone: 'success', icon: 'check' },
  failed: { tone: 'danger', icon: 'alert' },
};

export function ImageTile({ image, syncing, onOpen, onRetry }) {
  const { t } = useTranslation();
  const { styles, colors } = useTheme();
  const { localUri, region, caption, uploadState, syncState, failure } = image;
  const hasUnsentEdit = uploadState === 'uploaded' && syncState !== 'clean';
  const state = hasUnsentEdit ? 'pending' : uploadState;
  return (
    <View style={tw`w-1/2 gap-2 p-1.5`}>
      <Tappable
        testID={`image-${state}`}
        onPress={onOpen}
        style={[styles.card, tw`grow justify-start overflow-hidden`]}
      >
        <View
          aria-hidden
          style={[
            tw`h-28 items-center justify-center`,
            { backgroundColor: colors.border },
          ]}
        >
          {localUri ? (
            <Image
              source={{ uri: localUri }}
              resizeMethod="resize"
              style={tw`h-full w-full`}
            />
          ) : (
            <Icon name="cloud-download-outline" size={40} color="muted" />
          )}
        </View>
        <View style={tw`items-start gap-1 p-2`}>
          <Text variant="label">{t(`fields.answer.region.${region}`)}</Text>
          {!!caption && (
            <Text variant="small" color="muted" numberOfLines={2}>
              {caption}
            </Text>
          )}
          <Pill {...STATES[state]} label={t(`images.state.${state}`)} />
          {causeKey({ reason: failure }) !== causeKey({}) && (
            <Text variant="small" color="error">
              {t(causeKey({ reason: failure }))}
            </Text>
          )}
        </View>
      </Tappable>
      {state === 'failed' && (
        <Button
          kind="secondary"
          label={t('common.retry')}
          busy={syncing}
          onPress={onRetry}
        />
      )}
    </View>
  );
}
