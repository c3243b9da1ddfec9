import {channelRoutes} from '../screens/channels/routes';
import {customerRoutes} from '../screens/customers/routes';
import {dashboardRoutes} from '../screens/dashboard/routes';
import {orderDetailRoutes} from '../screens/orderDetail/routes';
import {orderFormRoutes} from '../screens/orderForm/routes';
import {posRoutes} from '../screens/pos/routes';
import {productRoutes} from '../screens/products/routes';
import {settingsRoutes} from '../screens/settings/routes';
import {syncRoutes} from '../screens/sync/routes';
import {TabNavigator} from './TabNavigator';

export {onboardingRoutes, signedOutRoutes} from '../screens/auth/routes';

/** Each route is `{name, component, options?, isOwnerOnly?}`. */
export const businessRoutes = [
  {name: 'Tabs', component: TabNavigator},
  ...dashboardRoutes,
  ...orderDetailRoutes,
  ...orderFormRoutes,
  ...posRoutes,
  ...productRoutes,
  ...customerRoutes,
  ...channelRoutes,
  ...settingsRoutes,
  ...syncRoutes,
];
