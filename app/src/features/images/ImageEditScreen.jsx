import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  EmptyState,
  PendingScreen,
  Screen,
  useConfirm,
} from '../../components/index.js';
import { useLeaveGuard, useLiveQuery, usePhone } from '../../hooks/index.js';
import { PersonStrip } from '../participants/PersonStrip.jsx';
import { DescriptionFields } from './DescriptionFields.jsx';
import { Picture } from './Picture.jsx';
import { imageErrorKey } from './wording.js';

export default function ImageEditScreen({ route }) {
  const { visitId, imageId, person } = route.params;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { images } = usePhone();
  const {
    data: image,
    loading,
    error,
  } = useLiveQuery(
    async phone =>
      (await phone.images.list(visitId)).find(({ id }) => id === imageId),
    [visitId, imageId],
  );
  const [changes, setChanges] = useState(null);
  const [failure, setFailure] = useState(null);
  const leave = useLeaveGuard(!!changes);

  async function remove() {
    const question = {
      danger: true,
      title: t('images.deleteQuestion'),
      text: t('images.deleteText'),
      action: t('images.deleteConfirm'),
    };
    if (await confirm(question))
      await images.remove(imageId).then(leave, setFailure);
  }

  if (!image && (loading || error)) return <PendingScreen error={error} />;
  if (!image) {
    return (
      <Screen>
        <EmptyState
          icon="image-off-outline"
          title={t('images.error.not_found')}
        />
      </Screen>
    );
  }
  const footer = (changes || failure) && (
    <>
      {failure && !failure.problems && (
        <Banner tone="danger" text={t(imageErrorKey(failure))} />
      )}
      {changes && (
        <Button
          icon="check"
          label={t('common.save')}
          onPress={() =>
            images.describe(imageId, changes).then(leave, setFailure)
          }
        />
      )}
    </>
  );
  return (
    <Screen top={person && <PersonStrip person={person} />} footer={footer}>
      <Picture image={image} />
      {!image.canChange && (
        <Banner icon="lock" text={t('images.error.form_locked')} />
      )}
      <DescriptionFields
        value={{ ...image, ...changes }}
        problems={failure?.problems}
        readOnly={!image.canChange}
        onChange={change => setChanges({ ...changes, ...change })}
      />
      {image.canChange && (
        <Button
          kind="plainDanger"
          icon="delete-outline"
          label={t('images.delete')}
          onPress={remove}
        />
      )}
    </Screen>
  );
}
