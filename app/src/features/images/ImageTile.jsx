import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import {
  Button,
  Icon,
  Pill,
  Tappable,
  Text,
  TightText,
} from '../../components/index.js';
import { tw, useTheme } from '../../theme/index.js';
import { OpenSyncButton } from '../sync/OpenSyncButton.jsx';
import { causeKey, isKnownCause } from '../sync/wording.js';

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
  const isRefused = isKnownCause(failure);
  return (
    <View style={tw`w-1/2 gap-2 p-1.5`}>
      <TightText>
        <Tappable
          testID={`image-${state}`}
          onPress={onOpen}
          style={[styles.card, tw`grow justify-start`]}
        >
          <View
            aria-hidden
            style={[
              tw`w-full items-center justify-center`,
              { aspectRatio: 4 / 3, backgroundColor: colors.border },
            ]}
          >
            {localUri ? (
              <Image
                source={{ uri: localUri }}
                resizeMethod="resize"
                style={tw`absolute inset-0`}
              />
            ) : (
              <Icon
                name={
                  uploadState === 'uploaded'
                    ? 'cloud-download-outline'
                    : 'image-off-outline'
                }
                size={40}
                color="muted"
              />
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
            {isRefused && (
              <Text variant="small" color="error">
                {t(causeKey({ reason: failure }))}
              </Text>
            )}
          </View>
        </Tappable>
        {isRefused && <OpenSyncButton />}
        {state === 'failed' && !isRefused && (
          <Button
            kind="secondary"
            label={t('common.retry')}
            busy={syncing}
            onPress={onRetry}
          />
        )}
      </TightText>
    </View>
  );
}
