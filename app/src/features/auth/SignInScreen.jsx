import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Linking, View } from 'react-native';
import { useSelector } from 'react-redux';
import { readWith } from '../../../../protocol/problems.js';
import { loginRequest } from '../../../../protocol/requestSchemas.js';
import { Button, IconButton, Text, TextField } from '../../components/index.js';
import { serverUrl } from '../../device/buildSettings';
import { watchForeground } from '../../device/foreground';
import { useAction, useServices } from '../../hooks/index.js';
import { selectSession } from '../../store/sessionSlice.js';
import { tw } from '../../theme/index.js';
import { BrandPage } from './BrandPage.jsx';
import { SignInNotice } from './SignInNotice.jsx';

export function SignInScreen() {
  const { t } = useTranslation();
  const { session } = useServices();
  const { user, canGoBack } = useSelector(selectSession);
  const [email, setEmail] = useState(user?.email ?? '');
  const [password, setPassword] = useState('');
  const [revealed, setRevealed] = useState(false);
  const [problems, setProblems] = useState({});
  const [error, setError] = useState(null);
  const passwordField = useRef(null);

  // A password left in its field would let in whoever next picks up the phone.
  useEffect(
    () =>
      watchForeground({
        onLeave: () => setRevealed(false),
        onReturn: ({ mustLock }) => mustLock && setPassword(''),
      }),
    [],
  );

  const [signIn, busy] = useAction(async () => {
    const read = readWith(loginRequest, { email, password });
    setProblems(read.problems ?? {});
    setError(null);
    if (read.problems) return;
    Keyboard.dismiss();
    await session.signIn(read.value).catch(setError);
  });

  const problemOf = field =>
    problems[field] && t(`problems.${problems[field]}`);

  return (
    <BrandPage title={t('auth.signIn')}>
      <SignInNotice error={error} />
      <TextField
        onBrand
        label={t('auth.email')}
        placeholder={t('auth.emailHint')}
        error={problemOf('email')}
        value={email}
        onChangeText={setEmail}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordField.current.focus()}
      />
      <TextField
        onBrand
        ref={passwordField}
        label={t('auth.password')}
        placeholder={t('auth.passwordHint')}
        error={problemOf('password')}
        value={password}
        onChangeText={setPassword}
        secureTextEntry={!revealed}
        autoCapitalize="none"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => signIn()}
        right={
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            color="onFill"
            label={t(revealed ? 'auth.hidePassword' : 'auth.showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        }
      />
      <Button
        kind="onBrand"
        label={t('auth.signIn')}
        busy={busy}
        onPress={signIn}
        style={tw`mt-3 py-3.5`}
      />
      {canGoBack && (
        <Button
          kind="plainOnBrand"
          label={t('common.cancel')}
          disabled={busy}
          onPress={session.cancelSignIn}
        />
      )}
      <View>
        <Text variant="small" color="onBrandMuted" style={tw`text-center`}>
          {t('auth.accountsNote')}
        </Text>
        <Button
          kind="plainOnBrand"
          role="link"
          icon="open-in-new"
          label={t('auth.apply')}
          onPress={() => Linking.openURL(`${serverUrl}/portal/apply`)}
        />
      </View>
    </BrandPage>
  );
}
