import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Screen, Text } from '../../components/index.js';
import { clearTemporaryPictures } from '../../device/files';
import { makeJpeg } from '../../device/resize';
import { useLeaveGuard, usePhone } from '../../hooks/index.js';
import { PersonStrip } from '../participants/PersonStrip.jsx';
import { Cropper } from './Cropper.jsx';
import { inPixels, WHOLE } from './cropFrame.js';
import { DescriptionFields } from './DescriptionFields.jsx';
import { imageErrorKey } from './wording.js';

export default function ImageAddScreen({ route }) {
  const { visitId, person, picture } = route.params;
  const { t } = useTranslation();
  const phone = usePhone();
  const leave = useLeaveGuard(true);
  const scroller = useRef(null);
  const [id] = useState(() => phone.newId());
  const [frame, setFrame] = useState(WHOLE);
  const [description, setDescription] = useState({ caption: '', region: null });
  const [failure, setFailure] = useState(null);

  // Whatever stays behind is cleared at the next start.
  useEffect(
    () => () => {
      clearTemporaryPictures().catch(() => {});
    },
    [],
  );

  async function save() {
    if (!description.region) {
      setFailure({ problems: { region: 'required' } });
      scroller.current.scrollToEnd();
      return;
    }
    try {
      const jpeg = await makeJpeg(picture, inPixels(frame, picture));
      await phone.images.add(id, visitId, jpeg, description);
      leave();
    } catch (error) {
      setFailure(error);
    }
  }

  return (
    <Screen
      scrollRef={scroller}
      top={person && <PersonStrip person={person} />}
      footer={
        <>
          {failure && !failure.problems && (
            <Banner tone="danger" text={t(imageErrorKey(failure))} />
          )}
          <Button icon="check" label={t('common.save')} onPress={save} />
        </>
      }
    >
      <Cropper picture={picture} frame={frame} onChange={setFrame} />
      <Text variant="small" color="muted">
        {t('images.cropAdvice')}
      </Text>
      <DescriptionFields
        value={description}
        problems={failure?.problems}
        onChange={change => {
          setDescription({ ...description, ...change });
          setFailure(null);
        }}
      />
    </Screen>
  );
}
