import {Linking} from 'react-native';

export const links = {
  // Linking.openURL throws synchronously for an empty url; async makes it reject.
  async openUrl(url) {
    await Linking.openURL(url);
  },

  openSettings: () => Linking.openSettings(),
};
