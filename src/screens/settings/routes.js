import {AccountScreen} from './AccountScreen';
import {BusinessProfileScreen} from './BusinessProfileScreen';
import {ChangePasswordScreen} from './ChangePasswordScreen';
import {DeleteAccountScreen} from './DeleteAccountScreen';
import {NotificationsScreen} from './NotificationsScreen';
import {StaffScreen} from './StaffScreen';
import {UnsentSalesScreen} from './UnsentSalesScreen';

/** These also work for a user without a business. */
export const accountRoutes = [
  {name: 'Account', component: AccountScreen},
  {name: 'ChangePassword', component: ChangePasswordScreen},
  {name: 'DeleteAccount', component: DeleteAccountScreen},
  {name: 'UnsentSales', component: UnsentSalesScreen},
];

export const settingsRoutes = [
  ...accountRoutes,
  {
    name: 'BusinessProfile',
    component: BusinessProfileScreen,
    isOwnerOnly: true,
  },
  {name: 'Notifications', component: NotificationsScreen},
  {name: 'Staff', component: StaffScreen, isOwnerOnly: true},
];
