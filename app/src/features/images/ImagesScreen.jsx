import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { formatDay } from '../../../../protocol/dates.js';
import { LIMITS } from '../../../../protocol/limits.js';
import {
  Banner,
  Button,
  EmptyState,
  PendingScreen,
  Screen,
  Text,
} from '../../components/index.js';
import { clearTemporaryPictures, freeBytes } from '../../device/files';
import { pickPicture } from '../../device/picker';
import { useAction, useLiveQuery } from '../../hooks/index.js';
import { runSync, selectSync } from '../../store/syncSlice.js';
import { tw } from '../../theme/index.js';
import { PersonStrip } from '../participants/PersonStrip.jsx';
import { ImageTile } from './ImageTile.jsx';
import { imageErrorKey } from './wording.js';

const LOW_SPACE_BYTES = 200 * 1024 * 1024;
const SOURCES = { camera: 'camera', gallery: 'image-multiple-outline' };

async function archiveOf(phone, { participantId, visitId }) {
  const [person, images, free] = await Promise.all([
    phone.participants.detail(participantId),
    phone.images.list(visitId),
    freeBytes(),
  ]);
  const visit = person?.visits.find(({ id }) => id === visitId);
  return {
    person,
    images,
    examDate: visit?.examDate,
    isLowOnSpace: free < LOW_SPACE_BYTES,
  };
}

export default function ImagesScreen({ navigation, route: { params } }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const { running } = useSelector(selectSync);
  const { data, error } = useLiveQuery(
    phone => archiveOf(phone, params),
    [params],
  );
  const [failure, setFailure] = useState(null);

  const [add] = useAction(async source => {
    setFailure(null);
    try {
      const picture = await pickPicture(source);
      if (picture)
        navigation.navigate('ImageAdd', {
          visitId: params.visitId,
          person: data.person,
          picture,
        });
    } catch (fault) {
      setFailure(imageErrorKey(fault));
      await clearTemporaryPictures();
    }
  });

  if (!data) return <PendingScreen error={error} />;
  const { person, images, examDate, isLowOnSpace } = data;
  const isFull = images.length >= LIMITS.imagesPerVisit;

  const footer = isFull ? (
    <Banner text={t('images.error.too_many_images')} />
  ) : (
    <>
      {failure && <Banner tone="danger" text={t(failure)} />}
      {isLowOnSpace && !failure && (
        <Banner tone="warning" text={t('images.lowSpace')} />
      )}
      <View style={tw`flex-row gap-2`}>
        {Object.entries(SOURCES).map(([source, icon]) => (
          <Button
            key={source}
            kind={source === 'camera' ? 'primary' : 'secondary'}
            icon={icon}
            label={t(`images.${source}`)}
            onPress={() => add(source)}
            style={tw`flex-1 px-2`}
          />
        ))}
      </View>
    </>
  );

  return (
    <Screen top={person && <PersonStrip person={person} />} footer={footer}>
      <View style={tw`flex-row flex-wrap justify-between gap-x-3`}>
        <Text variant="label">
          {examDate
            ? formatDay(examDate, i18n.language)
            : t('fields.type.visit')}
        </Text>
        <Text testID="image-count" color="muted">
          {t('images.count', {
            held: images.length,
            most: LIMITS.imagesPerVisit,
          })}
        </Text>
      </View>
      {images.length === 0 && (
        <EmptyState
          icon="image-outline"
          title={t('images.none')}
          text={t('images.noneAdvice')}
        />
      )}
      <View style={tw`-m-1.5 flex-row flex-wrap`}>
        {images.map(image => (
          <ImageTile
            key={image.id}
            image={image}
            syncing={!!running}
            onOpen={() =>
              navigation.navigate('ImageEdit', {
                visitId: params.visitId,
                person,
                imageId: image.id,
              })
            }
            onRetry={() => dispatch(runSync('up'))}
          />
        ))}
      </View>
    </Screen>
  );
}
