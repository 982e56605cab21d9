import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { formatInstant } from '../../../../protocol/dates.js';
import {
  Button,
  Card,
  ChoiceRow,
  FactGrid,
  ListRow,
  Pill,
  Screen,
  useConfirm,
} from '../../components/index.js';
import { useAction, useServices } from '../../hooks/index.js';
import { LANGUAGES } from '../../i18n/index.js';
import { chooseLanguage } from '../../i18n/savedLanguage.js';
import { selectSession } from '../../store/sessionSlice.js';
import { tw } from '../../theme/index.js';
import { StorageCard } from './StorageCard.jsx';

export default function SettingsScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const confirm = useConfirm();
  const { session } = useServices();
  const { user, site, expiresAt } = useSelector(selectSession);
  const [changeLanguage] = useAction(chooseLanguage);

  async function signOut(count) {
    const agreed = await confirm({
      danger: true,
      ...(count > 0
        ? {
            title: t('auth.lossTitle', { count }),
            text: t('settings.signOutLoses'),
            action: t('settings.signOutAnyway'),
          }
        : {
            icon: 'logout',
            title: t('settings.signOutTitle'),
            text: t('settings.signOutWipes'),
            action: t('settings.signOut'),
          }),
    });
    if (!agreed) return;
    const { unsent } = await session.signOut({ agreedLoss: count });
    if (unsent) await signOut(unsent);
  }

  return (
    <Screen>
      <Card
        icon="account"
        title={user.displayName}
        right={<Pill tone="info" label={t(`settings.role.${user.role}`)} />}
      >
        <FactGrid
          facts={[
            { label: t('auth.email'), value: user.email },
            { label: t('settings.site'), value: site.name },
            {
              label: t('settings.signedInUntil'),
              value: formatInstant(expiresAt, i18n.language),
            },
          ]}
        />
      </Card>
      <Card>
        <ChoiceRow
          label={t('settings.language')}
          options={LANGUAGES}
          value={i18n.language}
          onChange={changeLanguage}
        />
      </Card>
      <Card style={tw`py-2`}>
        <ListRow
          icon="dialpad"
          label={t('settings.changePin')}
          onPress={() => navigation.navigate('ChangePin')}
        />
      </Card>
      <StorageCard />
      <Button
        kind="danger"
        icon="logout"
        label={t('settings.signOut')}
        onPress={async () => signOut(await session.phone.unsentCount())}
      />
    </Screen>
  );
}
