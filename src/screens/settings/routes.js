import {BusinessProfileScreen} from './BusinessProfileScreen';

export const settingsRoutes = [
  {
    name: 'BusinessProfile',
    component: BusinessProfileScreen,
    isOwnerOnly: true,
  },
];
