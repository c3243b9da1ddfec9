import {ProductFormScreen} from './ProductFormScreen';

export const productRoutes = [
  {name: 'ProductForm', component: ProductFormScreen, isOwnerOnly: true},
];
