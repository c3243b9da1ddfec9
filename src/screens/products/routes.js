import {ImportProductsScreen} from './ImportProductsScreen';
import {ProductDetailScreen} from './ProductDetailScreen';
import {ProductFormScreen} from './ProductFormScreen';
import {StockHistoryScreen} from './StockHistoryScreen';

export const productRoutes = [
  {name: 'ProductDetail', component: ProductDetailScreen},
  {name: 'StockHistory', component: StockHistoryScreen},
  {name: 'ProductForm', component: ProductFormScreen, isOwnerOnly: true},
  {name: 'ImportProducts', component: ImportProductsScreen, isOwnerOnly: true},
];
