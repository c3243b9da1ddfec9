import {CartScreen} from './CartScreen';
import {PaymentQrScreen} from './PaymentQrScreen';
import {PaymentScreen} from './PaymentScreen';
import {SaleCompleteScreen} from './SaleCompleteScreen';
import {SaleCustomerScreen} from './SaleCustomerScreen';

export const posRoutes = [
  {name: 'Cart', component: CartScreen},
  {name: 'SaleCustomer', component: SaleCustomerScreen},
  {name: 'Payment', component: PaymentScreen},
  {
    name: 'SaleComplete',
    component: SaleCompleteScreen,
    options: {animation: 'fade'},
  },
  {name: 'PaymentQr', component: PaymentQrScreen, isOwnerOnly: true},
];
