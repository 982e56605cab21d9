import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../theme/index.js';
import { Header } from './Header.jsx';
import { ROUTES } from './routes.js';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = { header: props => <Header {...props} /> };
const SYNC_OVER_HOME = {
  index: 1,
  routes: [{ name: 'Home' }, { name: 'Sync' }],
};
// A browser's history would keep the titles, and one may be a participant's name.
const NO_PAGE_TITLE = { enabled: false };

export const AppNavigator = memo(function Navigator({ startsAtSync }) {
  const { t } = useTranslation();
  const { dark, colors } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [dark, colors],
  );
  return (
    <NavigationContainer
      theme={theme}
      documentTitle={NO_PAGE_TITLE}
      initialState={startsAtSync ? SYNC_OVER_HOME : undefined}
    >
      <Stack.Navigator initialRouteName="Home" screenOptions={SCREEN_OPTIONS}>
        {Object.entries(ROUTES).map(([name, { screen, title, options }]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={screen}
            options={{ title: t(title), ...options }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
});
