import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../protocol/limits.js';
import { Button, Dialog, TextField } from '../../components/index.js';

export function ReopenQuestion({ onReopen, onDismiss }) {
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  return (
    <Dialog title={t('sync.way.reopen')} onDismiss={onDismiss}>
      <TextField
        label={t('sync.reopenReason')}
        maxLength={LIMITS.reasonLength}
        value={reason}
        onChangeText={setReason}
      />
      <Button label={t('sync.reopen')} onPress={() => onReopen(reason)} />
      <Button kind="secondary" label={t('common.cancel')} onPress={onDismiss} />
    </Dialog>
  );
}
