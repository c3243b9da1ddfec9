import {OrderDetailScreen} from './OrderDetailScreen';
import {ProofViewerScreen} from './ProofViewerScreen';

export const orderDetailRoutes = [
  {name: 'OrderDetail', component: OrderDetailScreen},
  {
    name: 'ProofViewer',
    component: ProofViewerScreen,
    options: {animation: 'fade'},
  },
];
