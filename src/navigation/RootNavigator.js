import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {observer} from 'mobx-react-lite';
import {useReducedMotion} from 'react-native-reanimated';
import {ConfirmProvider} from '../components';
import {BusinessStoreContext, useRootStore} from '../hooks/stores';
import {AlertHost} from '../screens/settings/AlertHost';
import {useTheme} from '../theme';
import {businessRoutes, onboardingRoutes, signedOutRoutes} from './routes';

const Stack = createNativeStackNavigator();

function selectRoutes({profile, businessStore}) {
  if (businessStore) {
    return businessRoutes.filter(
      route => businessStore.isOwner || !route.isOwnerOnly,
    );
  }
  return profile ? onboardingRoutes : signedOutRoutes;
}

function buildNavigationTheme({colors, isDark}) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {...baseTheme.colors, background: colors.background},
  };
}

export const RootNavigator = observer(function RootNavigator() {
  const {session} = useRootStore();
  const theme = useTheme();
  const animation = useReducedMotion() ? 'fade' : 'default';
  const {profile, businessStore} = session;
  return (
    // The key gives each user and business a new navigation history.
    <BusinessStoreContext
      key={`${profile?.user.id}/${businessStore?.business.id}`}
      value={businessStore}>
      <ConfirmProvider>
        <NavigationContainer theme={buildNavigationTheme(theme)}>
          <Stack.Navigator screenOptions={{headerShown: false, animation}}>
            {selectRoutes(session).map(({name, component, options}) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component}
                options={options}
              />
            ))}
          </Stack.Navigator>
          {businessStore && <AlertHost />}
        </NavigationContainer>
      </ConfirmProvider>
    </BusinessStoreContext>
  );
});
