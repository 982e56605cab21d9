import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/index.js';

const STATUS_TONES = {
  draft: 'warning',
  reopened: 'warning',
  complete: 'info',
  submitted: 'success',
};

const SYNC_LOOKS = {
  pending: { tone: 'neutral', icon: 'cloud-upload-outline' },
  conflict: { tone: 'danger', icon: 'alert' },
};

export function StatusPill({ status }) {
  const { t } = useTranslation();
  return (
    <Pill tone={STATUS_TONES[status]} label={t(`fields.status.${status}`)} />
  );
}

/** Nothing for a record that is the same as on the server. */
export function SyncPill({ state }) {
  const { t } = useTranslation();
  const look = SYNC_LOOKS[state];
  return look && <Pill {...look} label={t(`fields.syncState.${state}`)} />;
}

export function SuspectedPill() {
  const { t } = useTranslation();
  return (
    <Pill
      strong
      tone="danger"
      icon="alert-circle"
      label={t('participants.suspected')}
    />
  );
}
