import BootSplash from 'react-native-bootsplash';

export const splash = {
  hide: () => BootSplash.hide({fade: true}),
};
