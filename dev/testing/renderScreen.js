import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {render, userEvent} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {ConfirmProvider} from '../../src/components';
import {BusinessStoreContext, RootStoreContext} from '../../src/hooks/stores';

const Stack = createNativeStackNavigator();

/** Renders one screen on the stores of a signed-in `phone`. Returns a `userEvent` instance. */
export function renderScreen(phone, component, params) {
  render(
    <GestureHandlerRootView>
      <RootStoreContext value={phone.root}>
        <BusinessStoreContext value={phone.store}>
          <ConfirmProvider>
            <NavigationContainer>
              <Stack.Navigator screenOptions={{headerShown: false}}>
                <Stack.Screen
                  name="Screen"
                  component={component}
                  initialParams={params}
                />
              </Stack.Navigator>
            </NavigationContainer>
          </ConfirmProvider>
        </BusinessStoreContext>
      </RootStoreContext>
    </GestureHandlerRootView>,
  );
  return userEvent.setup();
}
