import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { isSubmitted } from '../../../../protocol/formStatus.js';
import { Banner, Button } from '../../components/index.js';
import { OpenSyncButton } from '../sync/OpenSyncButton.jsx';
import { saveAnswers } from './formThunks.js';

const SETTLED_BY_SYNC = ['conflict', 'awaitsAnswer'];

function noticeFor(record) {
  if (record.deletedAt) return ['discarded', 'warning'];
  if (record.syncState === 'conflict') return ['conflict', 'danger'];
  if (record.awaitsAnswer) return ['awaitsAnswer', 'warning'];
  if (record.canEdit) return ['complete', 'info'];
  if (record.canReopen) return ['canReopen', 'info'];
  return isSubmitted(record) ? ['submitted', 'info'] : [];
}

/** Why a form cannot be filled in, and what would change that. */
export function FormNotice({ record }) {
  const { t } = useTranslation();
  const [name, tone] = noticeFor(record);
  if (!name) return null;
  return (
    <Banner
      tone={tone}
      icon={tone === 'info' ? 'lock' : undefined}
      text={t(`forms.notice.${name}`)}
    >
      {SETTLED_BY_SYNC.includes(name) && <OpenSyncButton />}
    </Banner>
  );
}

const ADVICE = {
  storage_full: 'common.storageFull',
  form_locked: 'forms.lockedMeanwhile',
};

export function SaveFailure({ formKey, code }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  if (!code) return null;
  return (
    <Banner
      tone="danger"
      title={t('forms.notSaved')}
      text={t(ADVICE[code] ?? 'forms.notSavedAdvice')}
    >
      <Button
        kind="danger"
        label={t('common.retry')}
        onPress={() => dispatch(saveAnswers(formKey))}
      />
    </Banner>
  );
}
