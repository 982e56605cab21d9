import { useEffect } from 'react';
import { BackHandler, View } from 'react-native';
import { useSelector } from 'react-redux';
import { FeedbackHost } from '../../components/index.js';
import { useServices } from '../../hooks/index.js';
import { selectSession } from '../../store/sessionSlice.js';
import { tw } from '../../theme/index.js';
import { CannotOpenScreen } from './CannotOpenScreen.jsx';
import { Curtain } from './Curtain.jsx';
import { PinSetupScreen } from './PinSetupScreen.jsx';
import { SignInScreen } from './SignInScreen.jsx';
import { TakeoverScreen } from './TakeoverScreen.jsx';
import { UnlockScreen } from './UnlockScreen.jsx';

const SCREENS = {
  starting: Curtain,
  failed: CannotOpenScreen,
  signedOut: SignInScreen,
  takeover: TakeoverScreen,
  needsPin: PinSetupScreen,
  locked: UnlockScreen,
  // The user is in another app, and the system may be showing a picture of this one.
  unlocked: Curtain,
};

export function Gate() {
  const { session } = useServices();
  const { stage, canGoBack, arrival, workspace } = useSelector(selectSession);
  const canCancel = !!arrival || (stage === 'signedOut' && canGoBack);

  // Back must not reach the screens behind. With none there, it leaves the app as usual.
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      if (canCancel) session.cancelSignIn();
      return canCancel || !!workspace;
    });
    return () => back.remove();
  }, [canCancel, session, workspace]);

  const Shown = SCREENS[stage];
  return (
    <View testID="gate" accessibilityViewIsModal style={tw`absolute inset-0`}>
      <FeedbackHost>
        <Shown />
      </FeedbackHost>
    </View>
  );
}
