import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useState} from 'react';
import {useBusinessStore, useRootStore} from '../hooks/stores';
import {DashboardScreen} from '../screens/dashboard/DashboardScreen';
import {OrdersScreen} from '../screens/orders/OrdersScreen';
import {SellScreen} from '../screens/pos/SellScreen';
import {ProductsScreen} from '../screens/products/ProductsScreen';
import {MenuScreen} from '../screens/settings/MenuScreen';
import {TabBar} from './TabBar';
import {TabPreloader} from './TabPreloader';

const Tabs = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;
const renderLayout = ({state, navigation, children}) => (
  <>
    {children}
    <TabPreloader state={state} navigation={navigation} />
  </>
);

export function TabNavigator() {
  const {connectivity} = useRootStore();
  const {alerts, isOwner} = useBusinessStore();
  const [initialRouteName] = useState(() =>
    isOwner && connectivity.hasNetwork ? 'Dashboard' : 'Orders',
  );
  return (
    <Tabs.Navigator
      initialRouteName={initialRouteName}
      backBehavior="initialRoute"
      layout={renderLayout}
      tabBar={renderTabBar}
      screenOptions={{headerShown: false}}>
      {isOwner && <Tabs.Screen name="Dashboard" component={DashboardScreen} />}
      <Tabs.Screen
        name="Orders"
        component={OrdersScreen}
        // Beside the orders, the purpose of the permission dialog is evident.
        listeners={{focus: () => alerts.requestInitialPermission()}}
      />
      <Tabs.Screen name="Sell" component={SellScreen} />
      <Tabs.Screen name="Products" component={ProductsScreen} />
      <Tabs.Screen name="Menu" component={MenuScreen} />
    </Tabs.Navigator>
  );
}
