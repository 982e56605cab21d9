import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useSelector } from 'react-redux';
import { Banner, Button, failureKey } from '../../components/index.js';
import { serverUrl } from '../../device/buildSettings';
import { selectSession } from '../../store/sessionSlice.js';

const REFUSALS = {
  invalid_credentials: 'auth.wrongPassword',
  invalid: 'auth.wrongPassword',
  too_many_tries: 'auth.tooManyTries',
  unreachable: 'auth.unreachable',
  timeout: 'auth.unreachable',
  bad_reply: 'auth.badReply',
  site_lost: 'auth.siteLost',
  records_lost: 'auth.recordsLost',
};

const refusalKey = error =>
  error.status >= 500
    ? 'auth.serverFault'
    : (REFUSALS[error.code] ?? failureKey(error));

/** Why the last try failed, or else why the password is needed. */
export function SignInNotice({ error }) {
  const { t } = useTranslation();
  const { notice, clockBehind } = useSelector(selectSession);

  if (error?.code === 'not_approved') {
    return (
      <Banner
        tone="warning"
        icon="account-clock"
        title={t('auth.pending')}
        text={t('auth.pendingAdvice')}
      >
        <Button
          kind="secondary"
          role="link"
          icon="open-in-new"
          label={t('auth.openPortal')}
          onPress={() => Linking.openURL(`${serverUrl}/portal`)}
        />
      </Banner>
    );
  }
  if (error) {
    const text = t(refusalKey(error), { siteId: error.siteId });
    return <Banner tone="danger" text={text} />;
  }
  return (
    <>
      {notice && (
        <Banner
          tone="warning"
          title={t(`auth.notice.${notice}`)}
          text={t('auth.workIsKept')}
        />
      )}
      {clockBehind && <ClockNotice />}
    </>
  );
}

export function ClockNotice() {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon="clock-alert"
      title={t('auth.clockWrong')}
      text={t('auth.clockAdvice')}
    />
  );
}
