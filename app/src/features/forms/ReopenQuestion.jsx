import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../../protocol/limits.js';
import { Dialog, TextField } from '../../components/index.js';

export function ReopenQuestion({ onReopen, onDismiss }) {
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  return (
    <Dialog
      title={t('forms.reopenTitle')}
      text={t('forms.reopenText')}
      actions={[
        { label: t('forms.reopenConfirm'), onPress: () => onReopen(reason) },
      ]}
      onDismiss={onDismiss}
    >
      <TextField
        label={t('forms.reopenReason')}
        maxLength={LIMITS.reasonLength}
        value={reason}
        onChangeText={setReason}
      />
    </Dialog>
  );
}
