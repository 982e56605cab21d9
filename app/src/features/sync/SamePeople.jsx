import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Dialog, useToast } from '../../components/index.js';
import { useLiveQuery, usePhone } from '../../hooks/index.js';
import { unsettledKey } from './wording.js';

/** Settles in one step the people whom two phones registered with the same national ID. */
export function SamePeople() {
  const { t } = useTranslation();
  const toast = useToast();
  const { problems } = usePhone();
  const { data: ids = [] } = useLiveQuery(
    phone => phone.problems.samePeople(),
    [],
  );
  // Those that the question counted, whatever a running sync adds meanwhile.
  const [asked, setAsked] = useState(null);
  const close = () => setAsked(null);

  async function settleAll(way) {
    try {
      await problems.settle(asked, way);
      toast(t('sync.samePeople.done', { count: asked.length }));
    } catch (error) {
      toast(t(unsettledKey(error)), 'danger');
    }
    close();
  }

  return (
    <>
      {ids.length > 1 && (
        <Banner
          icon="account-multiple-check"
          title={t('sync.samePeople.title', { count: ids.length })}
          text={t('sync.samePeople.text')}
        >
          <Button
            label={t('sync.samePeople.open')}
            onPress={() => setAsked(ids)}
          />
        </Banner>
      )}
      {asked && (
        <Dialog
          icon="account-multiple-check"
          title={t('sync.samePeople.question', { count: asked.length })}
          text={t('sync.samePeople.consequence')}
          actions={['keep_server', 'keep_local'].map(way => ({
            label: t(`sync.way.${way}`),
            onPress: () => settleAll(way),
          }))}
          onDismiss={close}
        />
      )}
    </>
  );
}
