import {OrderFormScreen} from './OrderFormScreen';

export const orderFormRoutes = [
  {name: 'OrderForm', component: OrderFormScreen},
];
