import {CustomerDetailScreen} from './CustomerDetailScreen';
import {CustomersScreen} from './CustomersScreen';

export const customerRoutes = [
  {name: 'Customers', component: CustomersScreen, isOwnerOnly: true},
  {name: 'CustomerDetail', component: CustomerDetailScreen, isOwnerOnly: true},
];
