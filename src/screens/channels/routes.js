import {ChannelsScreen} from './ChannelsScreen';
import {CourierAccountScreen} from './couriers/CourierAccountScreen';
import {CouriersScreen} from './couriers/CouriersScreen';
import {FailedOrdersScreen} from './shopee/FailedOrdersScreen';
import {ListingsScreen} from './shopee/ListingsScreen';
import {FailedDeliveriesScreen} from './website/FailedDeliveriesScreen';
import {PlatformScreen} from './website/PlatformScreen';

export const channelRoutes = [
  {name: 'Channels', component: ChannelsScreen},
  {name: 'ShopeeListings', component: ListingsScreen},
  {name: 'ShopeeFailedOrders', component: FailedOrdersScreen},
  {name: 'WebsitePlatform', component: PlatformScreen},
  {name: 'WebsiteFailedDeliveries', component: FailedDeliveriesScreen},
  {name: 'Couriers', component: CouriersScreen},
  {name: 'CourierAccount', component: CourierAccountScreen},
].map(route => ({...route, isOwnerOnly: true}));
