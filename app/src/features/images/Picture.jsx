import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, PixelRatio, ScrollView } from 'react-native';
import {
  Button,
  EmptyState,
  failureKey,
  Loading,
} from '../../components/index.js';
import { usePhone } from '../../hooks/index.js';
import { tw } from '../../theme/index.js';

function Fetching({ id }) {
  const { t } = useTranslation();
  const { images } = usePhone();
  const [failure, setFailure] = useState(null);
  useEffect(() => {
    if (!failure) images.fetchFile(id).catch(setFailure);
  }, [images, id, failure]);
  if (!failure) return <Loading />;
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={t('images.notHere')}
      text={t(
        failure.isLineFault ? 'images.notHereAdvice' : failureKey(failure),
      )}
    >
      <Button
        kind="secondary"
        label={t('common.retry')}
        onPress={() => setFailure(null)}
      />
    </EmptyState>
  );
}

/** An image as wide as the screen, or pixel for pixel. A file from another phone is fetched first. */
export function Picture({ image: { id, localUri, widthPx, heightPx } }) {
  const { t } = useTranslation();
  const [isEnlarged, setEnlarged] = useState(false);
  const [room, setRoom] = useState(0);
  if (!localUri) return <Fetching id={id} />;
  const width = isEnlarged
    ? Math.max(2 * room, widthPx / PixelRatio.get())
    : room;
  return (
    <>
      <ScrollView
        horizontal
        style={tw`grow-0 shrink-0 rounded-xl`}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}
      >
        <Image
          testID="picture"
          accessible
          accessibilityLabel={t('fields.type.image')}
          source={{ uri: localUri }}
          style={{ width, height: (width * heightPx) / widthPx }}
        />
      </ScrollView>
      <Button
        kind="plain"
        icon={isEnlarged ? 'magnify-minus-outline' : 'magnify-plus-outline'}
        label={t(isEnlarged ? 'images.fit' : 'images.fullSize')}
        onPress={() => setEnlarged(!isEnlarged)}
      />
    </>
  );
}
