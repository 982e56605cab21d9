import { KeyboardAvoidingView, Platform, StatusBar, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Coverable, FeedbackHost } from '../components/index.js';
import { Gate } from '../features/auth/Gate.jsx';
import { useLifecycle } from '../hooks/useLifecycle.js';
import { selectSession } from '../store/sessionSlice.js';
import { useTheme } from '../theme/index.js';
import { AppNavigator } from './AppNavigator.jsx';

/** The participants' screens exist only from a user's first unlock, and the gate stands in front of them. */
export function Frame() {
  const { dark, styles } = useTheme();
  const { stage, workspace, startsAtSync } = useSelector(selectSession);
  const away = useLifecycle();
  const covered = away || stage !== 'unlocked';
  return (
    // Android's root view makes room for the keyboard by itself.
    <KeyboardAvoidingView
      behavior={Platform.OS === 'ios' ? 'padding' : undefined}
      style={styles.page}
    >
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <View style={styles.page}>
        {workspace && (
          <Coverable key={workspace} covered={covered}>
            <FeedbackHost>
              <AppNavigator startsAtSync={startsAtSync} />
            </FeedbackHost>
          </Coverable>
        )}
        {covered && <Gate />}
      </View>
    </KeyboardAvoidingView>
  );
}
